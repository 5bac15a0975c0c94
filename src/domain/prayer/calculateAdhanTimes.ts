import {
  CalculationParameters,
  Coordinates as AdhanCoordinates,
  HighLatitudeRule as AdhanRule,
  PrayerTimes,
  Rounding,
} from 'adhan';

import type { Coordinates } from '../location/types';
import { parseLocalDate } from '../time/localDate';
import type { Instant, LocalDate } from '../time/types';
import { getMethod, type MethodId } from './methods';
import type { HighLatitudeRule } from './types';

/** From this latitude the Moonsighting Committee limits twilight to a seventh of the night. */
export const MOONSIGHTING_HIGH_LATITUDE = 55;

const UNREACHABLE_ANGLE = 90;

const ADHAN_RULES = {
  middleOfTheNight: AdhanRule.MiddleOfTheNight,
  seventhOfTheNight: AdhanRule.SeventhOfTheNight,
  twilightAngle: AdhanRule.TwilightAngle,
} as const;

export type AdhanTimes = Record<
  'fajr' | 'sunrise' | 'dhuhr' | 'sunset' | 'maghrib' | 'isha',
  Instant
>;

/**
 * adhan reads the process-local fields of its input. The getters are overridden because the
 * process's zone can lack a date altogether (Pacific/Apia has no 2011-12-30).
 */
function createAdhanDate(solarDate: LocalDate): Date {
  const { year, month, day } = parseLocalDate(solarDate);
  return Object.assign(new Date(year, month - 1, day, 12), {
    getFullYear: (): number => year,
    getMonth: (): number => month - 1,
    getDate: (): number => day,
  });
}

export interface AdhanOptions {
  method: MethodId;
  highLat: HighLatitudeRule;
  /** Treats the method's angles as never reached, which puts Fajr and Isha at their night limits. */
  limitsOnly: boolean;
}

function createParameters({
  method: methodId,
  highLat,
  limitsOnly,
}: AdhanOptions): CalculationParameters {
  const method = getMethod(methodId);
  const parameters = new CalculationParameters(
    methodId === 'MoonsightingCommittee' ? methodId : 'Other',
    method.fajrAngle,
    method.ishaAngle,
    method.ishaIntervalMinutes,
    method.maghribAngle,
  );
  parameters.highLatitudeRule = ADHAN_RULES[highLat];
  parameters.rounding = Rounding.None;
  if (limitsOnly) {
    // The twilight-angle rule derives its portions from the angles, so they are fixed first.
    const portions = parameters.nightPortions();
    parameters.nightPortions = () => portions;
    parameters.fajrAngle = UNREACHABLE_ANGLE;
    parameters.ishaAngle = UNREACHABLE_ANGLE;
    parameters.maghribAngle = 0;
  }
  return parameters;
}

function runAdhan(
  solarDate: LocalDate,
  { lat, lon }: Coordinates,
  parameters: CalculationParameters,
): AdhanTimes {
  const times = new PrayerTimes(
    new AdhanCoordinates(lat, lon),
    createAdhanDate(solarDate),
    parameters,
  );
  return {
    fajr: times.fajr.getTime(),
    sunrise: times.sunrise.getTime(),
    dhuhr: times.dhuhr.getTime(),
    sunset: times.sunset.getTime(),
    maghrib: times.maghrib.getTime(),
    isha: times.isha.getTime(),
  };
}

/** adhan's times without offsets or rounding. The Sun must rise and set at `coordinates`. */
export function calculateAdhanTimes(
  solarDate: LocalDate,
  coordinates: Coordinates,
  options: AdhanOptions,
): AdhanTimes {
  const times = runAdhan(solarDate, coordinates, createParameters(options));
  // adhan applies the committee's limit in the northern hemisphere only.
  if (
    options.method === 'MoonsightingCommittee' &&
    coordinates.lat <= -MOONSIGHTING_HIGH_LATITUDE
  ) {
    const parameters = createParameters({
      method: 'MuslimWorldLeague',
      highLat: 'seventhOfTheNight',
      limitsOnly: true,
    });
    const limits = runAdhan(solarDate, coordinates, parameters);
    return {
      ...times,
      fajr: Math.max(times.fajr, limits.fajr),
      isha: Math.min(times.isha, limits.isha),
    };
  }
  return times;
}
