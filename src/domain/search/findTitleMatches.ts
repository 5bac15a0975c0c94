import { createVocabulary } from './createVocabulary';
import { SIMILARITY } from './findSimilarWords';
import { mapLines } from './mapLines';
import { normalizeText, splitWords } from './normalizeText';
import { normalizeQuery, parseQuery } from './parseQuery';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Letters, marks, digits and apostrophes, which stand for hamza and ‘ayn in transliteration. */
const WORD = /[\p{L}\p{M}\p{N}'‘’]+/gu;

/** Returns the ranges of the whole words of `title` that match `query`, in ascending order. */
export function findTitleMatches(title: string, query: string): TextRange[] {
  const text = normalizeQuery(query);
  const queryWords = splitWords(text);
  const occurrences = [...title.matchAll(WORD)];
  const titleWords = mapLines(
    occurrences.map(([word]) => word),
    normalizeText,
  );
  const terms = parseQuery(text, createVocabulary(new Set(titleWords)));

  // The vocabulary of one title is too small to rule out that "night" is a typo of "light".
  function isMatch(word: string): boolean {
    return terms.some(({ matches, wordIndex }) => {
      const similarity = matches.get(word) ?? 0;
      return (
        similarity > SIMILARITY.typo || (similarity > 0 && word[0] === queryWords[wordIndex]?.[0])
      );
    });
  }

  return occurrences
    .filter((_, position) => isMatch(titleWords[position] ?? ''))
    .map(({ 0: word, index }) => ({ start: index, end: index + word.length }));
}
