import type { ZonedCoordinates } from '../location/types';
import type { Instant } from '../time/types';
import { listPrayerOccurrences } from './listPrayerOccurrences';
import type { CalculationSettings, PrayerOccurrence } from './types';

/** The latest prayer that has begun at `now`, even if its window has ended. */
export function findCurrentPrayer(
  now: Instant,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerOccurrence {
  const occurrence = listPrayerOccurrences(now, location, settings)
    .reverse()
    .find(({ time }) => time <= now);
  if (!occurrence) {
    throw new RangeError(`No prayer at or before now=${now} in tz "${location.tz}"`);
  }
  return occurrence;
}
