import { RADIANS_PER_DEGREE } from '../location/angles';
import type { Coordinates } from '../location/types';
import type { Instant } from '../time/types';
import { calculateSolarPosition, MS_PER_DEGREE } from './calculateSolarPosition';
import { clamp } from './clamp';
import type { AsrMethod } from './types';

const SHADOW_FACTORS: Record<AsrMethod, number> = { standard: 1, hanafi: 2 };

/**
 * adhan takes the noon shadow from the declination at 00:00 UTC, which is minutes to hours wrong
 * at high latitudes. This takes it from the declination at `transit`.
 */
export function calculateAsr(transit: Instant, { lat, lon }: Coordinates, asr: AsrMethod): Instant {
  const latitude = lat * RADIANS_PER_DEGREE;
  const getDeclination = (instant: Instant): number =>
    calculateSolarPosition(instant, lon).declination * RADIANS_PER_DEGREE;

  const noonDeclination = getDeclination(transit);
  const noonShadow = Math.tan(Math.abs(latitude - noonDeclination));
  const altitude = Math.atan(1 / (SHADOW_FACTORS[asr] + noonShadow));

  const calculateCrossing = (declination: number): Instant => {
    const cosine =
      (Math.sin(altitude) - Math.sin(latitude) * Math.sin(declination)) /
      (Math.cos(latitude) * Math.cos(declination));
    return transit + (Math.acos(clamp(cosine, -1, 1)) / RADIANS_PER_DEGREE) * MS_PER_DEGREE;
  };
  return calculateCrossing(getDeclination(calculateCrossing(noonDeclination)));
}
