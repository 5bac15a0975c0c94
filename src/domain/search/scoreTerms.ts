import type { Label, SearchIndex } from './createSearchIndex';
import { keepMaximum } from './keepMaximum';
import type { Term } from './parseQuery';

const LABEL_WEIGHTS: Record<Label['kind'], number> = {
  title: 1,
  mainKeyword: 1,
  keyword: 0.9,
  category: 0.7,
};
const TEXT_WEIGHT = 0.4;
/** Share of its weight that a word keeps in a label whose other words are not in the query. */
const PARTIAL_LABEL_FACTOR = 0.55;
/** Weight of the matches of a term after the best one in a dua. */
const REPETITION_WEIGHT = 0.08;
const MAX_REPETITION = 3;
/** Weight of a label that contains the whole query. */
const PHRASE_WEIGHT = 0.5;
const QUOTATION_TERM_COUNT = 4;
const MODIFIER_FACTOR = 0.7;
/** Weight of a term that matches nothing, so that it lowers every score. */
const UNMATCHED_TERM_WEIGHT = 1;

interface TermMatch {
  term: Term;
  /** Inverse document frequency. */
  weight: number;
  similaritiesByLabel: Map<Label, number>;
  similaritiesByDua: Map<number, number>;
}

function matchTerm(term: Term, recitingDuaIndexes: number[], index: SearchIndex): TermMatch {
  const similaritiesByLabel = new Map<Label, number>();
  const similaritiesByDua = new Map<number, number>();
  let frequency = recitingDuaIndexes.length;
  recitingDuaIndexes.forEach(duaIndex => similaritiesByDua.set(duaIndex, 1));
  term.matches.forEach((similarity, word) => {
    const duaIndexes = index.duaIndexesByWord.get(word) ?? [];
    duaIndexes.forEach(duaIndex => keepMaximum(similaritiesByDua, duaIndex, similarity));
    frequency += duaIndexes.length * similarity * TEXT_WEIGHT;
    index.labelsByWord.get(word)?.forEach(label => {
      keepMaximum(similaritiesByLabel, label, similarity);
      frequency += label.kind === 'category' ? similarity : label.duaIndexes.length * similarity;
    });
  });
  const weight =
    frequency > 0 ? Math.log(2 + index.duaCount / (frequency + 4)) : UNMATCHED_TERM_WEIGHT;
  return {
    term,
    weight: term.isModifier ? weight * MODIFIER_FACTOR : weight,
    similaritiesByLabel,
    similaritiesByDua,
  };
}

/** Returns the weight of `label` for its dua at `position`; a category favours its first duas. */
function getLabelWeight(label: Label, position: number): number {
  return LABEL_WEIGHTS[label.kind] + (label.kind === 'category' ? 0.4 / (1 + position / 3) : 0);
}

interface LabelMatch {
  termCount: number;
  /** Weighted share of the query that the label matches. */
  queryCoverage: number;
}

function matchLabels(termMatches: TermMatch[], totalWeight: number): Map<Label, LabelMatch> {
  const labelMatches = new Map<Label, LabelMatch>();
  for (const { weight, similaritiesByLabel } of termMatches) {
    similaritiesByLabel.forEach((similarity, label) => {
      const match = labelMatches.get(label) ?? { termCount: 0, queryCoverage: 0 };
      match.termCount++;
      match.queryCoverage += (similarity * weight) / totalWeight;
      labelMatches.set(label, match);
    });
  }
  return labelMatches;
}

function getCompleteness(label: Label, labelMatch: LabelMatch | undefined): number {
  const labelCoverage = Math.min(1, (labelMatch?.termCount ?? 0) / Math.max(1, label.wordCount));
  return PARTIAL_LABEL_FACTOR + (1 - PARTIAL_LABEL_FACTOR) * labelCoverage;
}

/** Maps each dua that has the term to the strength of its best match, plus a little for the rest. */
function getStrengths(match: TermMatch, labelMatches: Map<Label, LabelMatch>): Map<number, number> {
  const strengths = new Map<number, number>();
  const sums = new Map<number, number>();
  function addStrength(duaIndex: number, strength: number): void {
    keepMaximum(strengths, duaIndex, strength);
    sums.set(duaIndex, (sums.get(duaIndex) ?? 0) + strength);
  }
  match.similaritiesByDua.forEach((similarity, duaIndex) =>
    addStrength(duaIndex, similarity * TEXT_WEIGHT),
  );
  match.similaritiesByLabel.forEach((similarity, label) => {
    const strength = similarity * getCompleteness(label, labelMatches.get(label));
    label.duaIndexes.forEach((duaIndex, position) =>
      addStrength(duaIndex, strength * getLabelWeight(label, position)),
    );
  });
  strengths.forEach((strength, duaIndex) => {
    const repetition = Math.min(MAX_REPETITION, (sums.get(duaIndex) ?? 0) - strength);
    strengths.set(duaIndex, strength + REPETITION_WEIGHT * repetition);
  });
  return strengths;
}

function scoreBestLabels(labelMatches: Map<Label, LabelMatch>): Map<number, number> {
  const scores = new Map<number, number>();
  labelMatches.forEach((match, label) => {
    const score = PHRASE_WEIGHT * match.queryCoverage ** 2 * getCompleteness(label, match);
    label.duaIndexes.forEach((duaIndex, position) =>
      keepMaximum(scores, duaIndex, score * getLabelWeight(label, position)),
    );
  });
  return scores;
}

/** Rewards the duas whose texts have most words of a long query, which is likely a quotation. */
function addQuotationScores(
  scores: Map<number, number>,
  termMatches: TermMatch[],
  totalWeight: number,
): void {
  const lengthFactor = Math.min(1, (termMatches.length - 1) / (QUOTATION_TERM_COUNT - 1));
  scores.forEach((score, duaIndex) => {
    let coverage = 0;
    for (const { similaritiesByDua, weight } of termMatches) {
      coverage += ((similaritiesByDua.get(duaIndex) ?? 0) * weight) / totalWeight;
    }
    scores.set(duaIndex, score + PHRASE_WEIGHT * lengthFactor * coverage ** 3);
  });
}

/**
 * Maps the index of each dua that matches `terms` to a score: about 1.5 if a label equals the
 * query, and 0.4 if only the texts have its words. `recitingDuaIndexes[wordIndex]` lists the duas
 * that match a word as part of a recited phrase.
 */
export function scoreTerms(
  terms: Term[],
  recitingDuaIndexes: number[][],
  index: SearchIndex,
): Map<number, number> {
  const termMatches = terms.map(term =>
    matchTerm(term, recitingDuaIndexes[term.wordIndex] ?? [], index),
  );
  const totalWeight = termMatches.reduce((sum, { weight }) => sum + weight, 0);
  const labelMatches = matchLabels(termMatches, totalWeight);
  const labelScores = scoreBestLabels(labelMatches);
  const hasOnlyModifiers = terms.every(term => term.isModifier);

  const scores = new Map<number, number>();
  // Modifiers come last, because they only add to the duas that other terms have matched.
  termMatches.sort(
    (first, second) => Number(first.term.isModifier) - Number(second.term.isModifier),
  );
  for (const match of termMatches) {
    getStrengths(match, labelMatches).forEach((strength, duaIndex) => {
      if (hasOnlyModifiers || !match.term.isModifier || scores.has(duaIndex)) {
        const score = scores.get(duaIndex) ?? labelScores.get(duaIndex) ?? 0;
        scores.set(duaIndex, score + (strength * match.weight) / totalWeight);
      }
    });
  }
  addQuotationScores(scores, termMatches, totalWeight);
  return scores;
}
