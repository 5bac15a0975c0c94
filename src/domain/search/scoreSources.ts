import type { DuaEntry, SourceCollection, SourceRef } from '../../content/types';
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

const CITATION_SCORE = 3;
/** A number without a collection may also be a count, such as 33 or 100. */
const BARE_NUMBER_SCORE = 1;
/** A collection without a number may also be a word or a name, such as Muslim or Dawud. */
const COLLECTION_SCORE = 0.9;
const CONTEXT_FACTOR = 0.8;

const COLLECTION_ONLY =
  /^(?:(?:sahih|sunan|jami|hadith|imam|from|in|al|at|an|abu|abi|ibn|صحيح|سنن|رواه|ابو|ابي|ابن)[ -])*\S+$/;

interface SourceQuery {
  isMatch: (ref: SourceRef) => boolean;
  score: number;
}

function containsAyah(ref: SourceRef, surah: number, ayah: number): boolean {
  if (!ref.startsWith(`quran:${surah}:`)) {
    return false;
  }
  const [first = 0, last = first] = ref.split(/[:-]/).slice(2).map(Number);
  return first <= ayah && ayah <= last;
}

function parseSourceQuery(query: string): SourceQuery | undefined {
  const [first, second] = (query.match(/\d+/g) ?? []).map(Number);
  const [collection] =
    Object.entries(COLLECTION_PATTERNS).find(([, pattern]) => pattern.test(query)) ?? [];
  if (first === undefined) {
    return collection && collection !== 'quran' && COLLECTION_ONLY.test(query)
      ? { isMatch: ref => ref.startsWith(`${collection}:`), score: COLLECTION_SCORE }
      : undefined;
  }
  if (second !== undefined && (collection ?? 'quran') === 'quran') {
    return { isMatch: ref => containsAyah(ref, first, second), score: CITATION_SCORE };
  }
  if (collection === 'quran') {
    return /^\S+ \d+$/.test(query)
      ? { isMatch: ref => ref.startsWith(`quran:${first}:`), score: BARE_NUMBER_SCORE }
      : undefined;
  }
  if (collection || /^(?:hadith )?\d+$/.test(query)) {
    const pattern = new RegExp(`^${collection ?? '[a-z-]+'}:${first}[a-z]?$`);
    return {
      isMatch: ref => pattern.test(ref),
      score: collection ? CITATION_SCORE : BARE_NUMBER_SCORE,
    };
  }
  return undefined;
}

/** Scores each dua that cites the source that the query names: "bukhari 6312", "2:255". */
export function scoreSources(normalizedQuery: string, duas: DuaEntry[]): Map<number, number> {
  const scores = new Map<number, number>();
  const source = parseSourceQuery(replaceSurahName(normalizedQuery));
  if (source) {
    duas.forEach((dua, duaIndex) => {
      if (dua.sourceRefs.some(source.isMatch)) {
        scores.set(duaIndex, source.score);
      } else if (dua.contextRefs?.some(source.isMatch)) {
        scores.set(duaIndex, source.score * CONTEXT_FACTOR);
      }
    });
  }
  return scores;
}
