import type { Vocabulary } from './createVocabulary';
import { findCompletions, findSimilarWords, SIMILARITY } from './findSimilarWords';
import { getLexicon } from './getLexicon';
import { keepMaximum } from './keepMaximum';
import { MAX_QUERY_LENGTH } from './limits';
import { normalizeText, splitWords } from './normalizeText';
import { splitCompound } from './splitCompound';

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
const MIN_CONTENT_WORD_LENGTH = 3;
const SYNONYM_FACTOR = 0.85;

/** Returns the normalised first `MAX_QUERY_LENGTH` characters of `query`, on one line. */
export function normalizeQuery(query: string): string {
  return normalizeText(query.slice(0, MAX_QUERY_LENGTH).replace(/\s+/g, ' ')).trim();
}

function addSynonyms(matches: Map<string, number>): Map<string, number> {
  const { synonyms } = getLexicon();
  const expandedMatches = new Map(matches);
  matches.forEach((similarity, word) =>
    synonyms
      .get(word)
      ?.forEach(target => keepMaximum(expandedMatches, target, similarity * SYNONYM_FACTOR)),
  );
  return expandedMatches;
}

function getBestSimilarity(matches: Map<string, number>): number {
  return Math.max(0, ...matches.values());
}

/** A misspelt or translated modifier or stop word is also a modifier. */
function isModifier(word: string, matches: Map<string, number>): boolean {
  const { modifiers, stopWords, synonyms } = getLexicon();
  const bestSimilarity = getBestSimilarity(matches);
  const bestWords = [...matches.keys()].filter(match => matches.get(match) === bestSimilarity);
  const meanings = bestWords.flatMap(match => synonyms.get(match) ?? match);
  return (
    word.length < MIN_CONTENT_WORD_LENGTH ||
    modifiers.has(word) ||
    (meanings.length > 0 &&
      meanings.every(meaning => modifiers.has(meaning) || stopWords.has(meaning)))
  );
}

function createTerm(word: string, wordIndex: number, matches: Map<string, number>): Term {
  return { wordIndex, matches: addSynonyms(matches), isModifier: isModifier(word, matches) };
}

function createTerms(words: string[], wordIndex: number, vocabulary: Vocabulary): Term[] {
  const word = words[wordIndex] ?? '';
  const matches = findSimilarWords(word, vocabulary, wordIndex === words.length - 1);
  const compounds = [(words[wordIndex - 1] ?? '') + word, word + (words[wordIndex + 1] ?? '')];
  for (const compound of compounds.filter(candidate => vocabulary.words.has(candidate))) {
    matches.set(compound, SIMILARITY.exact);
  }
  const parts = getBestSimilarity(matches) < SIMILARITY.typo && splitCompound(word, vocabulary);
  return parts
    ? parts.map(part => createTerm(part, wordIndex, findSimilarWords(part, vocabulary, false)))
    : [createTerm(word, wordIndex, matches)];
}

/** Among mostly unknown words, a word that is one edit from a known one is a coincidence. */
function isNonsense(terms: Term[]): boolean {
  return (
    terms.filter(term => term.matches.size === 0).length > terms.length / 2 &&
    terms.every(term => getBestSimilarity(term.matches) <= SIMILARITY.typo)
  );
}

/** The last of several stop words may be the start of another word: "dua for", "dua par". */
function createCompletionTerm(words: string[], vocabulary: Vocabulary): Term {
  const word = words[words.length - 1] ?? '';
  const completions = findCompletions(word, vocabulary).filter(
    completion => words.length === 1 || !getLexicon().stopWords.has(completion),
  );
  const matches = new Map(
    completions.map(match => [match, match === word ? SIMILARITY.exact : SIMILARITY.alternative]),
  );
  return createTerm(word, words.length - 1, matches);
}

/** Resolves the words of `normalizedQuery` against `vocabulary`. */
export function parseQuery(normalizedQuery: string, vocabulary: Vocabulary): Term[] {
  const { stopWords } = getLexicon();
  const words = splitWords(normalizedQuery);
  if (words.every(word => stopWords.has(word))) {
    return words.length > 0 ? [createCompletionTerm(words, vocabulary)] : [];
  }
  const terms = words
    .flatMap((word, index) => (!stopWords.has(word) && words.indexOf(word) === index ? index : []))
    .slice(0, MAX_TERM_COUNT)
    .flatMap(wordIndex => createTerms(words, wordIndex, vocabulary));
  return isNonsense(terms) ? terms.map(term => ({ ...term, matches: new Map() })) : terms;
}
