import type { MethodId } from '../../src/domain/prayer/methods';
import type { AsrMethod, TimeName } from '../../src/domain/prayer/types';

export interface CheckResult {
  name: string;
  summary: string;
  failures: string[];
}

export interface ReferenceLocation {
  name: string;
  latitude: number;
  longitude: number;
  timeZone: string;
}

export interface Timetable extends ReferenceLocation {
  method: MethodId;
  asr: AsrMethod;
  highLatitudeRule: 'MiddleOfTheNight' | 'SeventhOfTheNight' | 'TwilightAngle';
  toleranceMinutes: number;
  days: (Record<TimeName, string> & { date: string })[];
}

export type SolarEventName =
  'dawn18' | 'sunrise' | 'transit' | 'asr1' | 'asr2' | 'sunset' | 'dusk17';

export interface SolarEventDay extends Record<SolarEventName, string | null> {
  date: string;
  transitAltitude: number;
  lowestAltitude: number;
}

export interface SolarEvents {
  locations: (ReferenceLocation & { days: SolarEventDay[] })[];
}

export interface RamadanDates {
  firstDate: string;
  lastDate: string;
}

export interface RamadanYears {
  years: (RamadanDates & { hijriYear: number; comparison: RamadanDates })[];
}

export interface ReferenceMethods {
  methods: {
    id: MethodId;
    fajrAngle: number;
    ishaAngle: number | null;
    ishaIntervalMinutes: number | null;
    ramadanIshaIntervalMinutes: number | null;
    maghribAngle: number | null;
    offsetMinutes: Record<TimeName, number>;
    rounding: 'nearest' | 'up';
  }[];
  countries: Record<string, { method: MethodId; asr: AsrMethod }>;
}

export interface DeclinationPoint {
  latitude: number;
  longitude: number;
  declination: number;
}

export interface QiblaReference {
  declinationDate: string;
  cities: (DeclinationPoint & { name: string; bearing: number })[];
  wmmTestValues: (DeclinationPoint & { decimalYear: number; altitudeKm: number })[];
}
