import type { City, Location } from '../domain/location/types';
import type { Runtime } from './getRuntime';
import { cancelLocationRequest, type LocationTarget } from './refreshLocation';

/** A city chosen as the current location also becomes home if home is unset. */
export function chooseCity(runtime: Runtime, city: City, target: LocationTarget): void {
  const { services, records } = runtime;
  const location: Location = {
    lat: city.lat,
    lon: city.lon,
    tz: city.tz,
    label: city.name,
    countryCode: city.countryCode,
    source: 'manual',
    acceptedAt: services.clock.now(),
    deviceTz: services.device.getTimeZone(),
  };
  cancelLocationRequest(runtime);
  if (target === 'home') {
    records.homeLocation.update(() => location);
    return;
  }
  records.currentLocation.update(() => location);
  records.homeLocation.update(home => home ?? location);
}
