import { RADIANS_PER_DEGREE } from '../location/angles';
import type { Coordinates } from '../location/types';
import type { Instant } from '../time/types';
import { calculateSolarPosition } from './calculateSolarPosition';
import { clamp } from './clamp';

/** Degrees of the Sun's centre above the horizon, without refraction. */
export function calculateSolarAltitude(instant: Instant, { lat, lon }: Coordinates): number {
  const position = calculateSolarPosition(instant, lon);
  const latitude = lat * RADIANS_PER_DEGREE;
  const declination = position.declination * RADIANS_PER_DEGREE;
  const sine =
    Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.cos(position.hourAngle * RADIANS_PER_DEGREE);
  return Math.asin(clamp(sine, -1, 1)) / RADIANS_PER_DEGREE;
}
