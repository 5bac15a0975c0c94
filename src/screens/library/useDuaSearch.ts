import { useDeferredValue, useEffect, useMemo } from 'react';
import { getCategories, getDuas } from '../../content';
import { memoize } from '../../content/memoize';
import type { Dua } from '../../content/types';
import { createDuaSearch } from '../../domain/search/createDuaSearch';

export interface SearchResult {
  query: string;
  duas: Dua[];
}

/** After the Library's first frames, and sooner than a user can focus the field and type. */
const INDEX_DELAY_MS = 250;

const getDuaSearch = memoize(() => createDuaSearch(getDuas(), getCategories()));

/** The result for `text`, computed in a deferred render; null while `text` is blank. */
export function useDuaSearch(text: string): SearchResult | null {
  const query = useDeferredValue(text.trim());
  useEffect(() => {
    const timer = setTimeout(getDuaSearch, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return useMemo(() => (query === '' ? null : { query, duas: getDuaSearch()(query) }), [query]);
}
