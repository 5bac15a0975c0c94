import { getActiveLocation } from './getActiveLocation';
import type { Runtime } from './getRuntime';
import { cancelLocationRequest } from './refreshLocation';

/** Confirms the chosen city for the device's present zone, so that Today does not ask again. */
export function keepChosenCity(runtime: Runtime): void {
  const location = getActiveLocation(runtime);
  const deviceTz = runtime.services.device.getTimeZone();
  cancelLocationRequest(runtime);
  runtime.records.currentLocation.update(() => location && { ...location, deviceTz });
}
