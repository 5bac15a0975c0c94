// The US Naval Observatory's low-precision formulae: about 0.01° within two centuries of 2000.
import { RADIANS_PER_DEGREE } from '../location/angles';
import type { Instant } from '../time/types';
import { DAY_MS } from '../time/units';

/** The time in which the Sun's hour angle advances by one degree. */
export const MS_PER_DEGREE = DAY_MS / 360;

const J2000 = Date.UTC(2000, 0, 1, 12);

/** Degrees. */
export interface SolarPosition {
  declination: number;
  /** West of the meridian is positive, within ±180. */
  hourAngle: number;
}

export function calculateSolarPosition(instant: Instant, lon: number): SolarPosition {
  const days = (instant - J2000) / DAY_MS;
  const meanAnomaly = (357.529 + 0.98560028 * days) * RADIANS_PER_DEGREE;
  const meanLongitude = 280.459 + 0.98564736 * days;
  const eclipticLongitude =
    (meanLongitude + 1.915 * Math.sin(meanAnomaly) + 0.02 * Math.sin(2 * meanAnomaly)) *
    RADIANS_PER_DEGREE;
  const obliquity = (23.439 - 0.00000036 * days) * RADIANS_PER_DEGREE;
  const rightAscension =
    Math.atan2(Math.cos(obliquity) * Math.sin(eclipticLongitude), Math.cos(eclipticLongitude)) /
    RADIANS_PER_DEGREE;
  const hourAngle = 360 * days + lon + meanLongitude - rightAscension;
  return {
    declination: Math.asin(Math.sin(obliquity) * Math.sin(eclipticLongitude)) / RADIANS_PER_DEGREE,
    hourAngle: hourAngle - 360 * Math.round(hourAngle / 360),
  };
}
