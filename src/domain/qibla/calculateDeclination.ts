import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';
import type { Coordinates } from '../location/types';
import { clamp } from '../prayer/clamp';
import type { Instant } from '../time/types';

const FIRST_VALID_INSTANT = Date.UTC(MODEL_EPOCH, 0, 1);
const LAST_VALID_INSTANT = Date.UTC(MODEL_VALID_UNTIL - 1, 11, 31);

/**
 * The degrees to add to a magnetic heading to get a true heading, by the World Magnetic Model.
 * `instant` is clamped to the model's validity, outside which magvar warns and extrapolates
 * without limit.
 */
export function calculateDeclination({ lat, lon }: Coordinates, instant: Instant): number {
  return magvar(lat, lon, 0, new Date(clamp(instant, FIRST_VALID_INSTANT, LAST_VALID_INSTANT)));
}
