import { getCityTable } from '../../content/cities/getCityTable';
import { getCountryNames } from '../../content/cities/getCountryNames';
import { KEY_TERMINATOR } from '../../content/cities/types';
import { isKnownTimeZone } from '../time/zone';
import { getCity, getCityMatch } from './getCity';
import { toCityKey } from './toCityKey';

const table = getCityTable();
const cities = table.populations.map((_, index) => getCityMatch(index));

test('about 26,000 cities are in descending order of population', () => {
  expect(cities.length).toBeGreaterThan(26_000);
  expect(table.populations).toEqual([...table.populations].sort((a, b) => b - a));
});

test("the zone data knows every city's zone", () => {
  expect(table.areas.filter(area => !isKnownTimeZone(area.tz))).toEqual([]);
});

test("every city's country has a name", () => {
  expect(table.areas.filter(area => !getCountryNames()[area.countryCode])).toEqual([]);
});

test("every city's first key is the key of its displayed name", () => {
  const staleCities = cities.filter(
    (city, index) => !table.latinKeys[index].startsWith(toCityKey(city.name) + KEY_TERMINATOR),
  );
  expect(staleCities.map(city => city.name)).toEqual([]);
});

test('no two cities have the same description', () => {
  const descriptions = cities.map(city =>
    [toCityKey(city.name), city.countryCode, city.region?.en, city.nearCity].join(),
  );
  expect(new Set(descriptions).size).toBe(cities.length);
});

test('rejects an index outside the table', () => {
  expect(() => getCity(cities.length)).toThrow(RangeError);
});
