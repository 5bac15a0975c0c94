import { resolveTimeZone } from '../domain/location/resolveTimeZone';
import type { Location } from '../domain/location/types';
import type { Services } from '../services/Services';
import { rejectAfterTimeout } from './rejectAfterTimeout';

export const FIX_TIMEOUT_MS = 20_000;
const GEOCODER_TIMEOUT_MS = 3000;

/** Gets one fix and labels it. Rejects if no fix arrives; a geocoder failure leaves no label. */
export async function readGpsLocation(services: Services): Promise<Location> {
  const { locationSource, geocoder, device, clock } = services;
  const { lat, lon } = await locationSource.getCurrentPosition(FIX_TIMEOUT_MS);
  const city = await rejectAfterTimeout(geocoder.reverse(lat, lon), GEOCODER_TIMEOUT_MS).catch(
    () => null,
  );
  const deviceTz = device.getTimeZone();
  const acceptedAt = clock.now();
  return {
    lat,
    lon,
    tz: resolveTimeZone({ lat, lon }, deviceTz, acceptedAt),
    label: city?.name ?? null,
    countryCode: city?.countryCode ?? null,
    source: 'gps',
    acceptedAt,
    deviceTz,
  };
}
