import type { ZonedCoordinates } from '../location/types';
import { addDays } from '../time/localDate';
import type { Instant } from '../time/types';
import { getLocalDate } from '../time/zone';
import { calculatePrayerDays } from './calculatePrayerDays';
import { type CalculationSettings, type PrayerOccurrence, PRAYERS } from './types';

/** Isha can fall after midnight and Fajr before it. The second day back covers a skipped date. */
const DAY_OFFSETS = [-2, -1, 0, 1];

/** The prayers around `now`, in chronological order. On a tie Isha comes before Fajr. */
export function listPrayerOccurrences(
  now: Instant,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerOccurrence[] {
  const today = getLocalDate(now, location.tz);
  const localDates = DAY_OFFSETS.map(dayOffset => addDays(today, dayOffset));
  return calculatePrayerDays(localDates, location, settings).flatMap(({ localDate, times }) =>
    PRAYERS.map(prayer => ({ prayer, time: times[prayer], localDate })),
  );
}
