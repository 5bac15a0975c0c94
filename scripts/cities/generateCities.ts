// Writes the bundled city and country lists from GeoNames (CC BY 4.0).
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  type Area,
  COORDINATE_SCALE,
  type CountryNames,
  KEY_TERMINATOR,
  type PackedCityTable,
} from '../../src/content/cities/types';
import { deriveCityName } from '../../src/domain/location/deriveCityName';
import { isKnownTimeZone } from '../../src/domain/time/zone';
import { findNearCityIndexes } from './findNearCityIndexes';
import { listArabicKeys, listLatinKeys } from './listSearchKeys';
import { readSourceCities, type SourceCity } from './readSourceCities';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../src/content/cities');

function joinKeys(keys: string[]): string {
  return keys.map(key => key + KEY_TERMINATOR).join('');
}

function encodeName(city: SourceCity): string {
  const isDerivable = city.name === deriveCityName(joinKeys(listLatinKeys(city)));
  return isDerivable ? '' : city.name.replace(/[^ -~]|%/gu, encodeURIComponent);
}

/** `cities` must be sorted by population. */
function listPopulationRuns(cities: SourceCity[]): PackedCityTable['populationRuns'] {
  const cityCounts = new Map<number, number>();
  for (const city of cities) {
    const population = Number(city.population.toPrecision(2));
    cityCounts.set(population, (cityCounts.get(population) ?? 0) + 1);
  }
  return [...cityCounts];
}

function packCities(cities: SourceCity[]): PackedCityTable {
  const serializedAreas = cities.map(({ countryCode, tz, state }) =>
    JSON.stringify({ countryCode, tz, state } satisfies Area),
  );
  const uniqueAreas = [...new Set(serializedAreas)];
  return {
    encodedNames: cities.map(encodeName).join('\n'),
    latinKeys: cities.map(city => joinKeys(listLatinKeys(city))).join('\n'),
    arabicKeys: cities.map(city => joinKeys(listArabicKeys(city))).join('\n'),
    latitudes: cities.map(city => Math.round(city.lat * COORDINATE_SCALE)),
    longitudes: cities.map(city => Math.round(city.lon * COORDINATE_SCALE)),
    populationRuns: listPopulationRuns(cities),
    areaIndexes: serializedAreas.map(area => uniqueAreas.indexOf(area)),
    areas: uniqueAreas.map(area => JSON.parse(area)),
    nearCityIndexes: findNearCityIndexes(cities),
  };
}

function listCountryNames(cities: SourceCity[]): CountryNames {
  const english = new Intl.DisplayNames('en', { type: 'region' });
  const arabic = new Intl.DisplayNames('ar', { type: 'region' });
  const countryCodes = [...new Set(cities.map(city => city.countryCode))].sort();
  return Object.fromEntries(
    countryCodes.map(code => [code, { en: english.of(code) ?? code, ar: arabic.of(code) ?? code }]),
  );
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${JSON.stringify(value)}\n`);
}

const sourceCities = readSourceCities();
const unknownZoneCity = sourceCities.find(city => !isKnownTimeZone(city.tz));
if (unknownZoneCity) {
  throw new Error(`The zone data lacks tz "${unknownZoneCity.tz}" of ${unknownZoneCity.name}`);
}
writeJson('cities.json', packCities(sourceCities));
writeJson('countries.json', listCountryNames(sourceCities));
console.log(`Wrote ${sourceCities.length} cities to ${path.relative('.', OUTPUT_DIRECTORY)}`);
