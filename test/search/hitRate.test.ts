/**
 * queries.json is model-written and model-labelled. It maps a kind to its queries, and a query to
 * the ids of the duas that answer it. The search was tuned on it, so it detects regressions and does
 * not estimate the hit rate of unseen queries.
 */
import { findDua, getCategories, getDuas } from '../../src/content';
import { createDuaSearch } from '../../src/domain/search/createDuaSearch';
import queriesByKind from './queries.json';

const TOP_COUNT = 5;
const MIN_HIT_RATE = 0.9;

const search = createDuaSearch(getDuas(), getCategories());
const kinds: [string, Record<string, string[]>][] = Object.entries(queriesByKind);
const allQueries = kinds.flatMap(([, queries]) => Object.entries(queries));

test.each(kinds)('90%% of %s queries have an expected dua in the top five', (_, queries) => {
  const entries = Object.entries(queries);
  const misses = entries.filter(
    ([query, expectedIds]) =>
      !search(query)
        .slice(0, TOP_COUNT)
        .some(dua => expectedIds.includes(dua.id)),
  );
  const allowedMissCount = Math.floor(entries.length * (1 - MIN_HIT_RATE));
  expect(misses.slice(allowedMissCount)).toEqual([]);
});

test('each query expects a dua that the library has', () => {
  expect(allQueries.filter(([, expectedIds]) => !expectedIds.some(findDua))).toEqual([]);
});

test('nine queries in ten return at most 25 duas', () => {
  const longLists = allQueries.filter(([query]) => search(query).length > 25);
  expect(longLists.length).toBeLessThan(allQueries.length / 10);
});
