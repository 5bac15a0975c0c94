import { calculateDistanceKm } from '../location/calculateDistanceKm';
import type { Location } from '../location/types';
import type { Instant } from '../time/types';
import { MINUTE_MS } from '../time/units';
import { KAABA } from './kaaba';

/**
 * - `atKaaba`: the distance is comparable to the error of a fix, so there is no bearing.
 * - `nearby`: there is a bearing, but the error of a fix changes it noticeably.
 * - `indeterminate`: a city centre or an old fix in Mecca, where the user can be on any side.
 */
export type Proximity = 'atKaaba' | 'nearby' | 'indeterminate' | 'distant';

const AT_KAABA_RADIUS_KM = 0.15;
const NEARBY_RADIUS_KM = 2;
const MECCA_RADIUS_KM = 15;
const MAX_FIX_AGE_MS = 15 * MINUTE_MS;

export function classifyProximity(location: Location, now: Instant): Proximity {
  const distanceKm = calculateDistanceKm(location, KAABA);
  if (distanceKm > MECCA_RADIUS_KM) {
    return 'distant';
  }
  if (location.source === 'manual' || now - location.acceptedAt > MAX_FIX_AGE_MS) {
    return 'indeterminate';
  }
  if (distanceKm <= AT_KAABA_RADIUS_KM) {
    return 'atKaaba';
  }
  return distanceKm <= NEARBY_RADIUS_KM ? 'nearby' : 'distant';
}
