import { MINUTE_MS } from '../domain/time/units';
import { hasLeftTimeZone } from '../domain/travel/hasLeftTimeZone';
import { getActiveLocation } from './getActiveLocation';
import type { Runtime } from './getRuntime';
import { refreshLocation } from './refreshLocation';

const FIX_MAX_AGE_MS = 10 * MINUTE_MS;

function needsFix(runtime: Runtime): boolean {
  const { clock, device } = runtime.services;
  const location = getActiveLocation(runtime);
  if (!location) {
    // The user asked for GPS and may have just enabled it in the system settings.
    return ['blocked', 'failed'].includes(runtime.session.location.getState().status);
  }
  const now = clock.now();
  return (
    location.source === 'gps' &&
    (Math.abs(now - location.acceptedAt) > FIX_MAX_AGE_MS ||
      hasLeftTimeZone(location, device.getTimeZone(), now))
  );
}

/** Removes the note about a refusal once the permission has been granted in the system settings. */
async function clearRefusal({ services, session }: Runtime): Promise<void> {
  const permission = await services.locationSource.getPermissionState().catch(() => null);
  if (
    permission === 'granted' &&
    ['denied', 'blocked'].includes(session.location.getState().status)
  ) {
    session.location.setState({ status: 'idle' });
  }
}

/** Updates a GPS location without prompting. A chosen city is never replaced. */
export async function refreshStaleLocation(runtime: Runtime): Promise<void> {
  const isLocating = runtime.session.location.getState().status === 'locating';
  if (!isLocating && runtime.records.currentLocation.getState().isLoaded && needsFix(runtime)) {
    await refreshLocation(runtime, { shouldPrompt: false });
  } else {
    await clearRefusal(runtime);
  }
}
