import type { Category, DuaEntry } from '../../content/types';
import { createSearchIndex } from './createSearchIndex';
import { getPriors } from './getPriors';
import { findRecitedFragments, scoreRecitation, scoreSubstring } from './matchPhrases';
import { splitWords } from './normalizeText';
import { normalizeQuery, parseQuery } from './parseQuery';
import { scoreSources } from './scoreSources';
import { scoreTerms } from './scoreTerms';

const MIN_SCORE = 0.18;
const MIN_SHARE_OF_BEST_SCORE = 0.5;
/** A list shorter than this is filled with matches that reach the lower share. */
const SHORT_LIST_LENGTH = 5;
const SHORT_LIST_MIN_SHARE = 0.25;

function sumScores(scoreMaps: Map<number, number>[]): Map<number, number> {
  const sums = new Map<number, number>();
  for (const scores of scoreMaps) {
    scores.forEach((score, duaIndex) => sums.set(duaIndex, (sums.get(duaIndex) ?? 0) + score));
  }
  return sums;
}

/** Returns the score below which a match is too weak to list beside the best one. */
function getMinScore(scores: Map<number, number>): number {
  const sortedScores = Float64Array.from(scores.values()).sort().reverse();
  const bestScore = sortedScores[0] ?? 0;
  const shortListScore = Math.max(
    SHORT_LIST_MIN_SHARE * bestScore,
    sortedScores[SHORT_LIST_LENGTH - 1] ?? 0,
  );
  return Math.max(MIN_SCORE, Math.min(MIN_SHARE_OF_BEST_SCORE * bestScore, shortListScore));
}

/**
 * Indexes `duas` and returns a function that lists the matches of a query, best first. A dua that
 * contains the query as a substring is always listed.
 */
export function createDuaSearch<T extends DuaEntry>(
  duas: T[],
  categories: Category[],
): (query: string) => T[] {
  const index = createSearchIndex(duas, categories);
  const priors = getPriors(duas, categories);

  return query => {
    const text = normalizeQuery(query);
    if (splitWords(text).length === 0) {
      return [];
    }
    const substringScores = scoreSubstring(text, index);
    const scores = sumScores([
      substringScores,
      scoreTerms(parseQuery(text, index.vocabulary), findRecitedFragments(text, index), index),
      scoreRecitation(text, index),
      scoreSources(text, duas),
    ]);
    const minScore = getMinScore(scores);
    const results: { dua: T; score: number }[] = [];
    duas.forEach((dua, duaIndex) => {
      const score = scores.get(duaIndex) ?? 0;
      if (score >= minScore || substringScores.has(duaIndex)) {
        results.push({ dua, score: score * (priors[duaIndex] ?? 1) });
      }
    });
    return results.sort((first, second) => second.score - first.score).map(({ dua }) => dua);
  };
}
