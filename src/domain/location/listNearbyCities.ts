import { getCityTable } from '../../content/cities/getCityTable';
import { COORDINATE_SCALE } from '../../content/cities/types';
import { calculateDistanceKm, KM_PER_DEGREE } from './calculateDistanceKm';
import { getCity } from './getCity';
import type { City, Coordinates } from './types';

export interface NearbyCity {
  city: City;
  distanceKm: number;
}

/** The cities within `radiusKm`, nearest first. */
export function listNearbyCities(coordinates: Coordinates, radiusKm: number): NearbyCity[] {
  const { latitudes, longitudes } = getCityTable();
  const minLatitude = (coordinates.lat - radiusKm / KM_PER_DEGREE) * COORDINATE_SCALE;
  const maxLatitude = (coordinates.lat + radiusKm / KM_PER_DEGREE) * COORDINATE_SCALE;
  const nearbyCities: NearbyCity[] = [];
  latitudes.forEach((latitude, index) => {
    if (latitude < minLatitude || latitude > maxLatitude) {
      return;
    }
    const distanceKm = calculateDistanceKm(coordinates, {
      lat: latitude / COORDINATE_SCALE,
      lon: Number(longitudes[index]) / COORDINATE_SCALE,
    });
    if (distanceKm <= radiusKm) {
      nearbyCities.push({ city: getCity(index), distanceKm });
    }
  });
  return nearbyCities.sort((a, b) => a.distanceKm - b.distanceKm);
}
