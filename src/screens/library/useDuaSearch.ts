import { useEffect, useState } from 'react';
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

/**
 * The result for `text`, computed after the keystroke's own render; null while `text` is blank.
 * A timer is used because `DuaList` cannot take its data from a deferred render.
 */
export function useDuaSearch(text: string): SearchResult | null {
  const query = text.trim();
  const [result, setResult] = useState<SearchResult | null>(null);
  useEffect(() => {
    const timer = setTimeout(getDuaSearch, INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    const timer = setTimeout(() =>
      setResult(query === '' ? null : { query, duas: getDuaSearch()(query) }),
    );
    return () => clearTimeout(timer);
  }, [query]);
  return result;
}
