import type { ZonedCoordinates } from '../location/types';
import type { LocalDate } from '../time/types';
import { createPrayerDayCalculator } from './createPrayerDayCalculator';
import type { CalculationSettings, PrayerDay } from './types';

/** Equal to `calculatePrayerDay` for each date, at a third of the cost for consecutive dates. */
export function calculatePrayerDays(
  localDates: readonly LocalDate[],
  location: ZonedCoordinates,
  settings: CalculationSettings,
): PrayerDay[] {
  return localDates.map(createPrayerDayCalculator(location, settings));
}
