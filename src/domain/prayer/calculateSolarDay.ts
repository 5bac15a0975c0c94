import type { Coordinates } from '../location/types';
import type { Instant, LocalDate } from '../time/types';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { type AdhanTimes, MOONSIGHTING_HIGH_LATITUDE } from './calculateAdhanTimes';
import { calculateAsr } from './calculateAsr';
import { calculateSolarAltitude } from './calculateSolarAltitude';
import { calculateSolarPosition } from './calculateSolarPosition';
import { calculateUnroundedTimes } from './calculateUnroundedTimes';
import { clamp } from './clamp';
import { getMethod, type Method, type MethodId } from './methods';
import { estimateTransit } from './solarDate';
import { type CalculationSettings, type PrayerDay, TIME_NAMES, type TimeName } from './types';

/** A method's times before Ramadan, the adjacent days and the user's corrections are applied. */
export type SolarDay = Pick<PrayerDay, 'times' | 'sunset' | 'estimatedTimes'>;

/** Keeps the Sun at least 1° above the horizon at noon and 1° below it at midnight. */
const MAX_LATITUDE_PLUS_DECLINATION = 89;
/** Larger than the disagreement between adhan and `calculateSolarAltitude`. */
const ALTITUDE_TOLERANCE_DEGREES = 0.05;
/** Dhuhr does not depend on the latitude. */
const POLAR_ESTIMATED_TIMES = TIME_NAMES.filter(name => name !== 'dhuhr');

/** The nearest latitude at which the Sun rises and sets around `transit`. */
function limitLatitude(transit: Instant, { lat, lon }: Coordinates): number {
  const declinations = [transit - DAY_MS, transit, transit + DAY_MS].map(instant =>
    Math.abs(calculateSolarPosition(instant, lon).declination),
  );
  const maxLatitude = MAX_LATITUDE_PLUS_DECLINATION - Math.max(...declinations);
  return clamp(lat, -maxLatitude, maxLatitude);
}

/** The times at which the Sun is not at the method's angle, because a night limit set them. */
function listLimitedTimes(
  times: AdhanTimes,
  coordinates: Coordinates,
  methodId: MethodId,
): TimeName[] {
  // Below this latitude the committee's seasonal limits are its ordinary definition of twilight.
  if (
    methodId === 'MoonsightingCommittee' &&
    Math.abs(coordinates.lat) < MOONSIGHTING_HIGH_LATITUDE
  ) {
    return [];
  }
  const method = getMethod(methodId);
  return (['fajr', 'maghrib', 'isha'] as const).filter(name => {
    const angle = method[`${name}Angle`];
    return (
      angle !== undefined &&
      Math.abs(calculateSolarAltitude(times[name], coordinates) + angle) >
        ALTITUDE_TOLERANCE_DEGREES
    );
  });
}

function roundToMinute(instant: Instant, method: Method): Instant {
  const minutes = instant / MINUTE_MS;
  return (method.roundsUp ? Math.floor(minutes) + 1 : Math.round(minutes)) * MINUTE_MS;
}

export function calculateSolarDay(
  solarDate: LocalDate,
  location: Coordinates,
  settings: CalculationSettings,
): SolarDay {
  const method = getMethod(settings.method);
  const transit = estimateTransit(solarDate, location.lon);
  const coordinates = { lat: limitLatitude(transit, location), lon: location.lon };
  const adhanTimes = calculateUnroundedTimes(solarDate, coordinates, settings);
  const exactTimes = {
    ...adhanTimes,
    asr: calculateAsr(adhanTimes.dhuhr, coordinates, settings.asr),
  };

  const getTime = (name: TimeName): Instant =>
    roundToMinute(exactTimes[name], method) + (method.offsetMinutes?.[name] ?? 0) * MINUTE_MS;
  const sunrise = getTime('sunrise');
  const dhuhr = getTime('dhuhr');
  return {
    // In a very short day or night, a method's offsets can exceed the interval between two times.
    times: {
      fajr: Math.min(getTime('fajr'), sunrise - MINUTE_MS),
      sunrise,
      dhuhr,
      asr: Math.max(getTime('asr'), dhuhr + MINUTE_MS),
      maghrib: getTime('maghrib'),
      isha: getTime('isha'),
    },
    sunset: roundToMinute(adhanTimes.sunset, method),
    estimatedTimes:
      coordinates.lat === location.lat
        ? listLimitedTimes(adhanTimes, coordinates, settings.method)
        : POLAR_ESTIMATED_TIMES,
  };
}
