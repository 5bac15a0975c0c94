import type { Runtime } from './getRuntime';
import { cancelLocationRequest } from './refreshLocation';

/** Makes home the current location, as a manual choice that GPS does not replace. */
export function switchToHomeLocation(runtime: Runtime): void {
  const { records, services } = runtime;
  const home = records.homeLocation.getValue();
  const deviceTz = services.device.getTimeZone();
  cancelLocationRequest(runtime);
  records.currentLocation.update(() => home && { ...home, source: 'manual', deviceTz });
}
