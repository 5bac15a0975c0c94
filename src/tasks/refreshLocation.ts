import type { LocationStatus } from '../store/createSessionStores';
import type { Runtime } from './getRuntime';
import { readGpsLocation } from './readGpsLocation';

export type LocationTarget = 'current' | 'home';

interface RefreshOptions {
  /** Shows the system prompt if needed. Only a user's tap may set this. */
  shouldPrompt: boolean;
  target?: LocationTarget;
}

export function cancelLocationRequest(runtime: Runtime): void {
  runtime.locationRequestId += 1;
  runtime.session.location.setState({ status: 'idle' });
}

/** Stores a GPS fix and resolves with whether it did. Any failure keeps the stored location. */
export async function refreshLocation(
  runtime: Runtime,
  { shouldPrompt, target = 'current' }: RefreshOptions,
): Promise<boolean> {
  const { services, records, session } = runtime;
  const { locationSource } = services;
  const requestId = ++runtime.locationRequestId;
  const isSuperseded = (): boolean => requestId !== runtime.locationRequestId;
  const setStatus = (status: LocationStatus): void => {
    if (!isSuperseded()) {
      session.location.setState({ status });
    }
  };

  setStatus('locating');
  try {
    const permission = await (shouldPrompt
      ? locationSource.requestPermission()
      : locationSource.getPermissionState());
    if (permission !== 'granted') {
      setStatus(permission === 'blocked' ? 'blocked' : 'denied');
      return false;
    }
    const location = await readGpsLocation(services);
    if (isSuperseded()) {
      return false;
    }
    (target === 'home' ? records.homeLocation : records.currentLocation).update(() => location);
    setStatus('idle');
    return true;
  } catch {
    setStatus('failed');
    return false;
  }
}
