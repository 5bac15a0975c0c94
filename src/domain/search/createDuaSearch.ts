import type { Category, DuaEntry } from '../../content/types';
import { foldLetters } from '../text/foldLetters';
import { MAX_QUERY_LENGTH } from './limits';

function normalizeText(text: string): string {
  return foldLetters(text).replace(/['‘’-]/g, '');
}

/** Indexes `duas` and returns a function that lists the matches of a query, best first. */
export function createDuaSearch<T extends DuaEntry>(
  duas: readonly T[],
  categories: readonly Category[],
): (query: string) => T[] {
  const texts = duas.map(dua =>
    normalizeText(
      [
        dua.title,
        dua.titleArabic,
        dua.arabic,
        dua.translit,
        dua.translation,
        ...dua.keywords,
        categories.find(({ id }) => id === dua.category)?.name,
      ].join(' '),
    ),
  );
  return query => {
    const words = normalizeText(query.slice(0, MAX_QUERY_LENGTH)).match(/[\p{L}\d]+/gu);
    return words
      ? duas.filter((_, index) => words.every(word => texts[index]?.includes(word)))
      : [];
  };
}
