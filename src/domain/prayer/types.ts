import type { Instant, LocalDate } from '../time/types';
import type { MethodId } from './methods';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const SCHOOLS = ['hanafi', 'shafii', 'maliki', 'hanbali'] as const;
export type School = (typeof SCHOOLS)[number];

export const ASR_METHODS = ['standard', 'hanafi'] as const;
export type AsrMethod = (typeof ASR_METHODS)[number];

export const HIGH_LATITUDE_RULES = [
  'middleOfTheNight',
  'seventhOfTheNight',
  'twilightAngle',
] as const;
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

export const MAX_CORRECTION_MINUTES = 30;

export interface CalculationSettings {
  method: MethodId;
  asr: AsrMethod;
  highLat: HighLatitudeRule;
  /** Minutes added to each prayer, within ±`MAX_CORRECTION_MINUTES`. */
  corrections?: Partial<Record<Prayer, number>>;
}

export interface PrayerDay {
  localDate: LocalDate;
  times: Record<TimeName, Instant>;
  /** Astronomical sunset. An offset, a Maghrib angle or a correction can put Maghrib after it. */
  sunset: Instant;
  /** The times that a high-latitude or polar rule set. */
  estimatedTimes: TimeName[];
  /** Fajr of the following date, which ends Isha and the night. It can equal `times.isha`. */
  nextFajr: Instant;
}

export interface PrayerOccurrence {
  prayer: Prayer;
  time: Instant;
  /** The prayer day, which differs from the date of `time` for an Isha after midnight. */
  localDate: LocalDate;
}
