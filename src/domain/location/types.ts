import type { Language } from '../preferences';
import type { Instant, TimeZone } from '../time/types';

/** Degrees, north and east positive. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export interface ZonedCoordinates extends Coordinates {
  tz: TimeZone;
}

export interface City extends ZonedCoordinates {
  name: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  population: number;
}

export interface CityMatch extends City {
  /** The state's name for a city in the United States, otherwise null. */
  region: Record<Language, string> | null;
  /** A city close by, where the name, `region` and country are those of another city too. */
  nearCity: string | null;
}

export interface Location extends ZonedCoordinates {
  label: string | null;
  countryCode: string | null;
  source: 'gps' | 'manual';
  acceptedAt: Instant;
  /** The device's zone when the user accepted or last confirmed this location. */
  deviceTz: TimeZone;
}
