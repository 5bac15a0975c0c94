import { useMemo } from 'react';
import type { Location } from '../domain/location/types';
import { calculatePrayerDay } from '../domain/prayer/calculatePrayerDay';
import type { PrayerDay } from '../domain/prayer/types';
import type { LocalDate } from '../domain/time/types';
import { getLocalDate } from '../domain/time/zone';
import { useCalculationSettings } from './useCalculationSettings';
import { useDeviceState } from './useDeviceState';

/** The date at `location`, or on the device without one. */
export function useToday(location: Location | null): LocalDate {
  return useDeviceState(({ now, timeZone }) => getLocalDate(now, location?.tz ?? timeZone));
}

/** Today's times at `location`. */
export function usePrayerDay(location: Location): PrayerDay {
  const localDate = useToday(location);
  const settings = useCalculationSettings();
  return useMemo(
    () => calculatePrayerDay(localDate, location, settings),
    [localDate, location, settings],
  );
}
