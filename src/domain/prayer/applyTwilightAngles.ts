import type { Coordinates } from '../location/types';
import type { AdhanTimes } from './calculateAdhanTimes';
import { findSolarCrossing } from './findSolarCrossing';
import type { Method } from './methods';

/** Replaces each of `limits` with the crossing of the method's angle, if that is within the limit. */
export function applyTwilightAngles(
  limits: AdhanTimes,
  coordinates: Coordinates,
  method: Method,
): AdhanTimes {
  const dawn = findSolarCrossing(limits.dhuhr, -1, coordinates, method.fajrAngle);
  const dusk = findSolarCrossing(limits.dhuhr, 1, coordinates, method.ishaAngle);
  const maghrib = findSolarCrossing(limits.dhuhr, 1, coordinates, method.maghribAngle);
  const isha = Math.min(dusk ?? Infinity, limits.isha);
  return {
    ...limits,
    fajr: Math.max(dawn ?? -Infinity, limits.fajr),
    maghrib: maghrib !== null && maghrib < isha ? maghrib : limits.sunset,
    isha,
  };
}
