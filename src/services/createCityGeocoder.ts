import { findNearestCity } from '../domain/location/findNearestCity';
import { searchCities } from '../domain/location/searchCities';
import type { Geocoder } from './Geocoder';

/** Works from the bundled city list, which loads on the first call. No coordinates leave the phone. */
export function createCityGeocoder(): Geocoder {
  return {
    reverse: async (lat, lon) => findNearestCity({ lat, lon }),
    search: async text => searchCities(text),
  };
}
