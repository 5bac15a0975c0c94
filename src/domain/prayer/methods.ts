import type { TimeName } from './types';

export const METHOD_IDS = [
  'MuslimWorldLeague',
  'Egyptian',
  'Karachi',
  'UmmAlQura',
  'Dubai',
  'MoonsightingCommittee',
  'NorthAmerica',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Tehran',
  'Turkey',
  'Jakim',
  'Kemenag',
  'Morocco',
  'Algeria',
  'Tunisia',
  'Jordan',
  'Oman',
  'Portugal',
  'France12',
  'France15',
  'France18',
  'Russia',
  'Gulf',
  'Canada13',
  'Jafari',
] as const;
export type MethodId = (typeof METHOD_IDS)[number];

/** Angles are degrees below the horizon. A method has either `ishaAngle` or `ishaIntervalMinutes`. */
export interface Method {
  fajrAngle: number;
  ishaAngle?: number;
  /** Counted from sunset. */
  ishaIntervalMinutes?: number;
  ramadanIshaIntervalMinutes?: number;
  /** Absent where Maghrib is at sunset. */
  maghribAngle?: number;
  offsetMinutes?: Partial<Record<TimeName, number>>;
  /** Absent where times are rounded to the nearest minute. */
  roundsUp?: boolean;
}

const METHODS: Record<MethodId, Method> = {
  MuslimWorldLeague: { fajrAngle: 18, ishaAngle: 17, offsetMinutes: { dhuhr: 1 } },
  Egyptian: { fajrAngle: 19.5, ishaAngle: 17.5, offsetMinutes: { dhuhr: 1 } },
  Karachi: { fajrAngle: 18, ishaAngle: 18, offsetMinutes: { dhuhr: 1 } },
  UmmAlQura: { fajrAngle: 18.5, ishaIntervalMinutes: 90, ramadanIshaIntervalMinutes: 120 },
  Dubai: {
    fajrAngle: 18.2,
    ishaAngle: 18.2,
    offsetMinutes: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 },
  },
  MoonsightingCommittee: { fajrAngle: 18, ishaAngle: 18, offsetMinutes: { dhuhr: 5, maghrib: 3 } },
  NorthAmerica: { fajrAngle: 15, ishaAngle: 15, offsetMinutes: { dhuhr: 1 } },
  Kuwait: { fajrAngle: 18, ishaAngle: 17.5 },
  Qatar: { fajrAngle: 18, ishaIntervalMinutes: 90 },
  Singapore: { fajrAngle: 20, ishaAngle: 18, offsetMinutes: { dhuhr: 1 }, roundsUp: true },
  Tehran: { fajrAngle: 17.7, ishaAngle: 14, maghribAngle: 4.5 },
  Turkey: {
    fajrAngle: 18,
    ishaAngle: 17,
    offsetMinutes: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 },
  },
  Jakim: {
    fajrAngle: 18,
    ishaAngle: 18,
    offsetMinutes: { fajr: 1, sunrise: -1, dhuhr: 2, asr: 1, maghrib: 1, isha: 1 },
  },
  Kemenag: {
    fajrAngle: 20,
    ishaAngle: 18,
    offsetMinutes: { fajr: 2, sunrise: -3, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 },
  },
  Morocco: { fajrAngle: 19, ishaAngle: 17, offsetMinutes: { sunrise: -4, dhuhr: 5, maghrib: 5 } },
  Algeria: { fajrAngle: 18, ishaAngle: 17, offsetMinutes: { maghrib: 3 } },
  Tunisia: { fajrAngle: 18, ishaAngle: 18, offsetMinutes: { dhuhr: 7, maghrib: 2 } },
  Jordan: { fajrAngle: 18, ishaAngle: 18, offsetMinutes: { sunrise: -6, maghrib: 6 } },
  Oman: { fajrAngle: 18, ishaAngle: 18, offsetMinutes: { dhuhr: 5, asr: 5, maghrib: 5 } },
  Portugal: {
    fajrAngle: 18,
    ishaIntervalMinutes: 77,
    offsetMinutes: { dhuhr: 5, maghrib: 3, isha: 3 },
  },
  France12: { fajrAngle: 12, ishaAngle: 12 },
  France15: { fajrAngle: 15, ishaAngle: 15 },
  France18: { fajrAngle: 18, ishaAngle: 18 },
  Russia: { fajrAngle: 16, ishaAngle: 15 },
  Gulf: { fajrAngle: 19.5, ishaIntervalMinutes: 90 },
  Canada13: { fajrAngle: 13, ishaAngle: 13 },
  Jafari: { fajrAngle: 16, ishaAngle: 14, maghribAngle: 4 },
};

export function getMethod(id: MethodId): Method {
  return METHODS[id];
}
