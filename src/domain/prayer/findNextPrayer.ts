import type { ZonedCoordinates } from '../location/types';
import { addDays } from '../time/localDate';
import type { Instant } from '../time/types';
import { getLocalDate } from '../time/zone';
import { calculatePrayerDays } from './calculatePrayerDays';
import { PRAYERS, type CalculationSettings, type PrayerOccurrence } from './types';

/** Yesterday's Isha can fall after midnight. */
const DAY_OFFSETS = [-1, 0, 1];

/** The earliest prayer later than `now`. Sunrise is not a prayer; on a tie Isha precedes Fajr. */
export function findNextPrayer(
  now: Instant,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerOccurrence {
  const today = getLocalDate(now, location.tz);
  const localDates = DAY_OFFSETS.map(dayOffset => addDays(today, dayOffset));
  const occurrence = calculatePrayerDays(localDates, location, settings)
    .flatMap(({ localDate, times }) =>
      PRAYERS.map(prayer => ({ prayer, time: times[prayer], localDate })),
    )
    .find(({ time }) => time > now);
  if (!occurrence) {
    throw new RangeError(`No prayer after now=${now} in tz "${location.tz}"`);
  }
  return occurrence;
}
