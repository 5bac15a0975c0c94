import type { ZonedCoordinates } from '../location/types';
import type { Instant } from '../time/types';
import { listPrayerOccurrences } from './listPrayerOccurrences';
import type { CalculationSettings, PrayerOccurrence } from './types';

/** The earliest prayer that is later than `now`. Sunrise is not a prayer. */
export function findNextPrayer(
  now: Instant,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerOccurrence {
  const occurrence = listPrayerOccurrences(now, location, settings).find(({ time }) => time > now);
  if (!occurrence) {
    throw new RangeError(`No prayer after now=${now} in tz "${location.tz}"`);
  }
  return occurrence;
}
