import type { ZonedCoordinates } from '../location/types';
import type { LocalDate } from '../time/types';
import { createPrayerDayCalculator } from './createPrayerDayCalculator';
import type { CalculationSettings, PrayerDay } from './types';

/** Six ordered whole-minute times, anywhere on Earth, with the Sun's transit on `localDate`. */
export function calculatePrayerDay(
  localDate: LocalDate,
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerDay {
  return createPrayerDayCalculator(location, settings)(localDate);
}
