import type { Coordinates } from '../location/types';
import type { Instant } from '../time/types';
import { DAY_MS } from '../time/units';
import { calculateSolarAltitude } from './calculateSolarAltitude';

const PRECISION_MS = 1000;

/**
 * Bisects the half day before (`direction` -1) or after `transit` for the instant at which the Sun
 * is `angle` degrees below the horizon. Returns null if it is not that low, or `angle` is absent.
 */
export function findSolarCrossing(
  transit: Instant,
  direction: -1 | 1,
  coordinates: Coordinates,
  angle: number | undefined,
): Instant | null {
  let above = transit;
  let below = transit + (direction * DAY_MS) / 2;
  if (angle === undefined || calculateSolarAltitude(below, coordinates) > -angle) {
    return null;
  }
  while (Math.abs(below - above) > PRECISION_MS) {
    const middle = (above + below) / 2;
    if (calculateSolarAltitude(middle, coordinates) > -angle) {
      above = middle;
    } else {
      below = middle;
    }
  }
  return above;
}
