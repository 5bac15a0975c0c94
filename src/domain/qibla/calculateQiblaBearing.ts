import { RADIANS_PER_DEGREE } from '../location/angles';
import type { Coordinates } from '../location/types';
import { normalizeDegrees } from './degrees';
import { KAABA } from './kaaba';

/** The initial great-circle bearing to the Kaaba: degrees clockwise from true north, in [0, 360). */
export function calculateQiblaBearing(location: Coordinates): number {
  const latitude = location.lat * RADIANS_PER_DEGREE;
  const longitudeDifference = (KAABA.lon - location.lon) * RADIANS_PER_DEGREE;
  const eastward = Math.sin(longitudeDifference);
  const northward =
    Math.cos(latitude) * Math.tan(KAABA.lat * RADIANS_PER_DEGREE) -
    Math.sin(latitude) * Math.cos(longitudeDifference);
  return normalizeDegrees(Math.atan2(eastward, northward) / RADIANS_PER_DEGREE);
}
