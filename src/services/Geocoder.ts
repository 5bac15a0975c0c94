import type { City, CityMatch } from '../domain/location/types';

export interface Geocoder {
  /** The city that labels the coordinates, or null if none is near. */
  reverse(lat: number, lon: number): Promise<City | null>;
  /** Matching cities, best first. */
  search(text: string): Promise<CityMatch[]>;
}
