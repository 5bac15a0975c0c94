import type { DuaEntry, SourceCollection, SourceRef } from '../../content/types';
import { keepMaximum } from './keepMaximum';
import { replaceSurahName } from './replaceSurahName';

/** Matches the name of a collection in a normalised query. The first match wins. */
const COLLECTION_PATTERNS: Record<SourceCollection, RegExp> = {
  bukhari: /b[uo]kh?aa?r[ie]|بخاري/,
  muslim: /muslim|مسلم/,
  abudawud: /daa?[wv]?[uo]+d|داو+د/,
  tirmidhi: /t[ia]rm[ie]+[dzt]|ترمذي/,
  'nasai-amal': /nasaa?i.*amal|عمل.*نسايي/,
  nasai: /nasaa?[iey]|نسايي/,
  ibnmajah: /maa?jah?\b|ماجه/,
  adab: /adab|mufrad|الادب/,
  ahmad: /ahm[ae]d|musnad|احمد/,
  darimi: /darimi|دارمي/,
  hakim: /hakim|mustadrak|حاكم/,
  ibnsunni: /sunni|السني/,
  quran: /[qk][uo]ran|sura|\bayah?\b|ayat|verse|قران|سوره/,
};

/** One word, after any words that only introduce the name of a collection. */
const COLLECTION_ONLY =
  /^(?:(?:sahih|sunan|jami|hadith|imam|from|al|at|an|abu|abi|ibn|صحيح|سنن|رواه|ابو|ابي|ابن)[ -])*\S+$/;

const CITATION_SCORE = 4;
/** A number without a collection may be a count, and a collection without a number a name. */
const INCOMPLETE_CITATION_SCORE = 0.9;
const CONTEXT_REF_FACTOR = 0.8;

type RefScorer = (ref: SourceRef) => number;

function createAyahScorer(surah: number, ayah: number): RefScorer {
  const prefix = `quran:${surah}:`;
  return ref => {
    if (!ref.startsWith(prefix)) {
      return 0;
    }
    const [first = 0, last = first] = ref.slice(prefix.length).split('-').map(Number);
    return first <= ayah && ayah <= last ? CITATION_SCORE : 0;
  };
}

function createPrefixScorer(prefix: string): RefScorer {
  return ref => (ref.startsWith(prefix) ? INCOMPLETE_CITATION_SCORE : 0);
}

/** `number` may be partly typed. */
function createHadithScorer(collection: string, number: number): RefScorer {
  const prefix = `${collection}:${number}`;
  return ref => {
    if (!ref.startsWith(prefix)) {
      return 0;
    }
    return /\d/.test(ref.slice(prefix.length)) ? INCOMPLETE_CITATION_SCORE : CITATION_SCORE;
  };
}

function createNumberScorer(number: number): RefScorer {
  const pattern = new RegExp(`^[a-z-]+:${number}[a-z]?$`);
  return ref => (pattern.test(ref) ? INCOMPLETE_CITATION_SCORE : 0);
}

/** Returns undefined if `query` is not a citation. */
function parseCitation(query: string): RefScorer | undefined {
  const [first, second] = (query.match(/\d+/g) ?? []).map(Number);
  const [collection] =
    Object.entries(COLLECTION_PATTERNS).find(([, pattern]) => pattern.test(query)) ?? [];
  if (collection && collection !== 'quran') {
    if (first !== undefined) {
      return createHadithScorer(collection, first);
    }
    return COLLECTION_ONLY.test(query) ? createPrefixScorer(`${collection}:`) : undefined;
  }
  if (first === undefined) {
    return undefined;
  }
  if (second !== undefined) {
    return createAyahScorer(first, second);
  }
  if (collection) {
    return /^\S+ \d+$/.test(query) ? createPrefixScorer(`quran:${first}:`) : undefined;
  }
  return /^(?:hadith )?\d+$/.test(query) ? createNumberScorer(first) : undefined;
}

/** Scores each dua that cites the source that the query names: "bukhari 6312", "2:255". */
export function scoreSources(normalizedQuery: string, duas: DuaEntry[]): Map<number, number> {
  const scores = new Map<number, number>();
  const scoreRef = parseCitation(replaceSurahName(normalizedQuery));
  if (scoreRef) {
    duas.forEach(({ sourceRefs, contextRefs }, duaIndex) => {
      sourceRefs.forEach(ref => keepMaximum(scores, duaIndex, scoreRef(ref)));
      contextRefs?.forEach(ref =>
        keepMaximum(scores, duaIndex, scoreRef(ref) * CONTEXT_REF_FACTOR),
      );
    });
  }
  return scores;
}
