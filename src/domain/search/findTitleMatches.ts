import { foldLetters } from '../text/foldLetters';
import { MAX_QUERY_LENGTH } from './limits';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

const WORD = /[\p{L}\p{M}\d‘’]+/gu;

/** Returns the ranges of the whole words of `title` that match `query`, in ascending order. */
export function findTitleMatches(title: string, query: string): TextRange[] {
  const queryWords = foldLetters(query.slice(0, MAX_QUERY_LENGTH)).match(WORD) ?? [];
  return [...title.matchAll(WORD)]
    .filter(([word]) => queryWords.some(queryWord => foldLetters(word).startsWith(queryWord)))
    .map(match => ({ start: match.index, end: match.index + match[0].length }));
}
