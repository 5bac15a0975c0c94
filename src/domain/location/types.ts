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
  /** Distinguishes cities that share a name and a country; null when the name is unique there. */
  region: string | null;
}

export interface Location extends ZonedCoordinates {
  label: string | null;
  countryCode: string | null;
  source: 'gps' | 'manual';
  acceptedAt: Instant;
  /** The device's zone when the user accepted or last confirmed this location. */
  deviceTz: TimeZone;
}
