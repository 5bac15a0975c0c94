import { calculateDistanceKm } from '../../src/domain/location/calculateDistanceKm';
import { getNamesakeId, type SourceCity } from './readSourceCities';

const MAX_DISTANCE_KM = 100;
const WELL_KNOWN_POPULATION = 200_000;

/** Prefers a well-known city close by, then a larger one close by, then the nearest. */
function findNearCity(city: SourceCity, candidates: SourceCity[]): SourceCity | undefined {
  const sortedCandidates = candidates
    .map(candidate => ({ candidate, distanceKm: calculateDistanceKm(city, candidate) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);
  const findLarger = (population: number): SourceCity | undefined =>
    sortedCandidates.find(
      ({ candidate, distanceKm }) =>
        distanceKm <= MAX_DISTANCE_KM && candidate.population > population,
    )?.candidate;
  return (
    findLarger(Math.max(city.population, WELL_KNOWN_POPULATION)) ??
    findLarger(city.population) ??
    sortedCandidates[0]?.candidate
  );
}

/** Gives each city of a group of namesakes a different city of its country to be described by. */
export function findNearCityIndexes(cities: SourceCity[]): Record<number, number> {
  const groups = new Map<string, SourceCity[]>();
  for (const city of cities) {
    groups.set(getNamesakeId(city), [...(groups.get(getNamesakeId(city)) ?? []), city]);
  }
  const nearCityIndexes: Record<number, number> = {};
  for (const namesakes of [...groups.values()].filter(group => group.length > 1)) {
    const usedKeys = new Set(namesakes.map(city => city.key));
    for (const city of namesakes) {
      const candidates = cities.filter(
        other => other.countryCode === city.countryCode && !usedKeys.has(other.key),
      );
      const nearCity = findNearCity(city, candidates);
      if (nearCity) {
        usedKeys.add(nearCity.key);
        nearCityIndexes[cities.indexOf(city)] = cities.indexOf(nearCity);
      }
    }
  }
  return nearCityIndexes;
}
