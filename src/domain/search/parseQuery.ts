import type { Vocabulary } from './createVocabulary';
import { findSimilarWords, SIMILARITY } from './findSimilarWords';
import { getLexicon } from './getLexicon';
import { keepMaximum } from './keepMaximum';
import { MAX_QUERY_LENGTH } from './limits';
import { normalizeText, splitWords } from './normalizeText';

/** A word of the query that is not a stop word. */
export interface Term {
  /** Position in the query's words. */
  wordIndex: number;
  /** The words that the term may stand for, with their similarity from 0 to 1. */
  matches: Map<string, number>;
  isModifier: boolean;
}

/** Bounds the cost of a pasted passage, which the phrase matches find in full. */
const MAX_TERM_COUNT = 10;
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_PARTIAL_TERM_LENGTH = 3;
const SYNONYM_FACTOR = 0.85;

/** Returns the normalised first `MAX_QUERY_LENGTH` characters of `query`, on one line. */
export function normalizeQuery(query: string): string {
  return normalizeText(query.slice(0, MAX_QUERY_LENGTH).replace(/\s+/g, ' ')).trim();
}

/** Splits two words typed without a space. Returns `[word]` if there is no such split. */
function splitCompound(word: string, vocabulary: Vocabulary): string[] {
  const { stopWords } = getLexicon();
  for (let end = word.length - MIN_COMPOUND_PART_LENGTH; end >= MIN_COMPOUND_PART_LENGTH; end--) {
    const parts = [word.slice(0, end), word.slice(end)];
    if (parts.every(part => vocabulary.words.has(part) || stopWords.has(part))) {
      return parts.filter(part => !stopWords.has(part));
    }
  }
  return [word];
}

function addSynonyms(matches: Map<string, number>): void {
  const { synonyms } = getLexicon();
  for (const [word, similarity] of [...matches]) {
    synonyms
      .get(word)
      ?.forEach(target => keepMaximum(matches, target, similarity * SYNONYM_FACTOR));
  }
}

function createTerms(words: string[], wordIndex: number, vocabulary: Vocabulary): Term[] {
  const { modifiers, synonyms } = getLexicon();
  const word = words[wordIndex] ?? '';
  const isLast = wordIndex === words.length - 1;
  const matches = findSimilarWords(word, vocabulary, isLast);
  for (const compound of [
    (words[wordIndex - 1] ?? '') + word,
    word + (words[wordIndex + 1] ?? ''),
  ]) {
    if (vocabulary.words.has(compound)) {
      keepMaximum(matches, compound, SIMILARITY.exact);
    }
  }

  const isUnknown = ![...matches.values()].some(similarity => similarity >= SIMILARITY.typo);
  const parts = isUnknown ? splitCompound(word, vocabulary) : [word];
  return parts.map(part => {
    const partMatches = part === word ? matches : findSimilarWords(part, vocabulary, false);
    addSynonyms(partMatches);
    const isModifier =
      [part, ...(synonyms.get(part) ?? [])].some(meaning => modifiers.has(meaning)) ||
      part.length < MIN_PARTIAL_TERM_LENGTH;
    return { wordIndex, matches: partMatches, isModifier };
  });
}

/** Resolves the words of `normalizedQuery` against `vocabulary`. A lone stop word is a prefix. */
export function parseQuery(normalizedQuery: string, vocabulary: Vocabulary): Term[] {
  const { stopWords } = getLexicon();
  const words = splitWords(normalizedQuery);
  return words
    .map((_, wordIndex) => wordIndex)
    .filter(wordIndex => {
      const word = words[wordIndex] ?? '';
      return words.length === 1 || (!stopWords.has(word) && words.indexOf(word) === wordIndex);
    })
    .slice(0, MAX_TERM_COUNT)
    .flatMap(wordIndex => createTerms(words, wordIndex, vocabulary));
}
