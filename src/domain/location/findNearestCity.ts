import { listNearbyCities, type NearbyCity } from './listNearbyCities';
import type { City, Coordinates } from './types';

const MAX_DISTANCE_KM = 100;
/** Models a city as a disc: 10 km in radius for a million people, 30 km for nine million. */
const PEOPLE_PER_SQUARE_KM = 3000;
/** A city is a suburb of one that covers the point and is this many times as populous. */
const SUBURB_POPULATION_RATIO = 3;

function isWithinCity({ city, distanceKm }: NearbyCity): boolean {
  return Math.PI * distanceKm ** 2 * PEOPLE_PER_SQUARE_KM <= city.population;
}

/** The nearest city that is not a suburb of a large city in its country; null beyond 100 km. */
export function findNearestCity(coordinates: Coordinates): City | null {
  const nearbyCities = listNearbyCities(coordinates, MAX_DISTANCE_KM);
  const [nearest] = nearbyCities;
  if (!nearest) {
    return null;
  }
  const candidates = nearbyCities
    .filter(nearby => nearby === nearest || isWithinCity(nearby))
    .map(({ city }) => city)
    .filter(city => city.countryCode === nearest.city.countryCode);
  const maxPopulation = Math.max(...candidates.map(city => city.population));
  return (
    candidates.find(city => city.population * SUBURB_POPULATION_RATIO >= maxPopulation) ?? null
  );
}
