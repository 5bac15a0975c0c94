import lookUpTimeZone from '@photostructure/tz-lookup';

import type { Instant, TimeZone } from '../time/types';
import { haveSameOffset } from '../time/zone';
import { RADIANS_PER_DEGREE } from './angles';
import { KM_PER_DEGREE } from './calculateDistanceKm';
import { listNearbyCities } from './listNearbyCities';
import type { Coordinates } from './types';

const BORDER_DISTANCE_KM = 50;
/** Within this distance a city's recorded zone is more reliable than tz-lookup's coarse grid. */
const CITY_DISTANCE_KM = 10;
const SAMPLE_DISTANCES_KM = [BORDER_DISTANCE_KM / 2, BORDER_DISTANCE_KM];
const SAMPLE_BEARINGS = Array.from({ length: 12 }, (_, index) => index * 30 * RADIANS_PER_DEGREE);

/** The zones of land around `coordinates`. Nautical zones are left out. */
function listSurroundingZones({ lat, lon }: Coordinates): TimeZone[] {
  return SAMPLE_DISTANCES_KM.flatMap(distanceKm =>
    SAMPLE_BEARINGS.map(bearing => {
      const degrees = distanceKm / KM_PER_DEGREE;
      const sampleLon = lon + (degrees * Math.sin(bearing)) / Math.cos(lat * RADIANS_PER_DEGREE);
      return {
        lat: lat + degrees * Math.cos(bearing),
        lon: (((sampleLon % 360) + 540) % 360) - 180,
      };
    }),
  )
    .filter(sample => Math.abs(sample.lat) <= 90)
    .map(sample => lookUpTimeZone(sample.lat, sample.lon))
    .filter(tz => !tz.startsWith('Etc/'));
}

/**
 * The zone of a GPS fix. Within about 50 km of a border the device decides between the adjacent
 * zones, by name or else by its offset at `now`. `deviceTz` can be an unknown name.
 */
export function resolveTimeZone(
  coordinates: Coordinates,
  deviceTz: TimeZone,
  now: Instant,
): TimeZone {
  const nearbyCities = listNearbyCities(coordinates, BORDER_DISTANCE_KM);
  const [nearest] = nearbyCities;
  const gridTz = lookUpTimeZone(coordinates.lat, coordinates.lon);
  const defaultTz = nearest && nearest.distanceKm <= CITY_DISTANCE_KM ? nearest.city.tz : gridTz;
  const candidates = [
    defaultTz,
    gridTz,
    ...nearbyCities.map(({ city }) => city.tz),
    ...listSurroundingZones(coordinates),
  ];
  return (
    candidates.find(tz => tz === deviceTz) ??
    candidates.find(tz => haveSameOffset(now, tz, deviceTz)) ??
    defaultTz
  );
}
