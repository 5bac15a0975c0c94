import type { ZonedCoordinates } from '../location/types';
import { isRamadan } from '../time/hijri';
import { addDays } from '../time/localDate';
import type { Instant, LocalDate } from '../time/types';
import { MINUTE_MS } from '../time/units';
import { applyCorrections } from './applyCorrections';
import { calculateSolarDay, type SolarDay } from './calculateSolarDay';
import { getMethod, type Method } from './methods';
import { findSolarDate } from './solarDate';
import { type CalculationSettings, type PrayerDay, TIME_NAMES } from './types';

function getRamadanIshaDelayMs(localDate: LocalDate, method: Method): number {
  const { ishaIntervalMinutes = 0, ramadanIshaIntervalMinutes } = method;
  return ramadanIshaIntervalMinutes !== undefined && isRamadan(localDate)
    ? (ramadanIshaIntervalMinutes - ishaIntervalMinutes) * MINUTE_MS
    : 0;
}

/** Keeps Isha at or before `nextFajr` and Maghrib before Isha. A time that moves is estimated. */
function limitEveningTimes(day: SolarDay, nextFajr: Instant): SolarDay {
  const isha = Math.min(day.times.isha, nextFajr);
  const times = { ...day.times, maghrib: Math.min(day.times.maghrib, isha - MINUTE_MS), isha };
  const estimatedTimes = TIME_NAMES.filter(
    name => day.estimatedTimes.includes(name) || times[name] !== day.times[name],
  );
  return { ...day, times, estimatedTimes };
}

/** A day depends on both adjacent days, so the returned function calculates each solar day once. */
export function createPrayerDayCalculator(
  location: ZonedCoordinates,
  settings: CalculationSettings,
): (localDate: LocalDate) => PrayerDay {
  const { lat, lon } = location;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    throw new RangeError(`lat must be within ±90 and lon within ±180, received ${lat}, ${lon}`);
  }
  const method = getMethod(settings.method);
  const solarDays = new Map<LocalDate, SolarDay>();
  const getSolarDay = (solarDate: LocalDate): SolarDay => {
    const solarDay = solarDays.get(solarDate) ?? calculateSolarDay(solarDate, location, settings);
    solarDays.set(solarDate, solarDay);
    return solarDay;
  };

  return localDate => {
    const solarDate = findSolarDate(localDate, location);
    const previous = getSolarDay(addDays(solarDate, -1));
    const current = getSolarDay(solarDate);
    const next = getSolarDay(addDays(solarDate, 1));
    const isha = current.times.isha + getRamadanIshaDelayMs(localDate, method);
    const day = limitEveningTimes(
      { ...current, times: { ...current.times, isha } },
      next.times.fajr,
    );
    return {
      localDate,
      ...day,
      ...applyCorrections(day, { previous, next }, settings.corrections),
    };
  };
}
