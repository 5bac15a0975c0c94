import type { SearchIndex } from './createSearchIndex';
import { isLatin, removeHyphens, splitWords } from './normalizeText';
import { getSkeleton } from './phoneticKeys';

/** Shorter skeletons occur by chance. */
const MIN_QUERY_SKELETON_LENGTH = 5;
const MIN_FRAGMENT_SKELETON_LENGTH = 7;
const MAX_FRAGMENT_COUNT = 10;

/** The skeleton length and the word count at which a quotation reaches the score of 1. */
const FULL_SCORE_SKELETON_LENGTH = 12;
const FULL_SCORE_WORD_COUNT = 5;
const OPENING_BONUS = 0.25;
const WHOLE_TEXT_BONUS = 0.35;
const INSIDE_WORD_SCORE = 0.01;
const WHOLE_WORD_SCORE = 0.05;

/** The article before a sun letter is written "al" but recited as that letter: al-nar, an-nar. */
const ASSIMILATED_ARTICLE = /\b([aeu]|bi|wa|fi)l[ -](?=[tdrzsn])/g;

function findContaining(texts: string[], substring: string): number[] {
  const indexes: number[] = [];
  for (let index = 0; index < texts.length; index++) {
    if (texts[index]?.includes(substring)) {
      indexes.push(index);
    }
  }
  return indexes;
}

function getDuaSkeletons(skeleton: string, index: SearchIndex): string[] {
  return isLatin(skeleton) ? index.getTranslitSkeletons() : index.getArabicSkeletons();
}

function getQuerySkeleton(phrase: string): string {
  return getSkeleton(phrase.replace(ASSIMILATED_ARTICLE, '$1 '));
}

/** Scores each dua whose title, Arabic, transliteration or translation contains the query. */
export function scoreSubstring(normalizedQuery: string, index: SearchIndex): Map<number, number> {
  const substring = removeHyphens(normalizedQuery).trim();
  const lengthScore = Math.min(1, (splitWords(substring).length - 1) / FULL_SCORE_WORD_COUNT);
  const wordStart = ` ${substring}`;
  return new Map(
    findContaining(index.texts, substring).map(duaIndex => [
      duaIndex,
      lengthScore +
        (index.texts[duaIndex]?.includes(wordStart) ? WHOLE_WORD_SCORE : INSIDE_WORD_SCORE),
    ]),
  );
}

/** Scores each dua whose Arabic or transliteration contains the query, however it is spelt. */
export function scoreRecitation(normalizedQuery: string, index: SearchIndex): Map<number, number> {
  const skeleton = getQuerySkeleton(normalizedQuery);
  if (skeleton.length < MIN_QUERY_SKELETON_LENGTH) {
    return new Map();
  }
  const lengthScore = Math.min(1, skeleton.length / FULL_SCORE_SKELETON_LENGTH);
  const duaSkeletons = getDuaSkeletons(skeleton, index);
  return new Map(
    findContaining(duaSkeletons, skeleton).map(duaIndex => {
      const duaSkeleton = duaSkeletons[duaIndex] ?? '';
      const openingBonus = duaSkeleton.startsWith(skeleton) ? OPENING_BONUS : 0;
      const wholeTextBonus = duaSkeleton === skeleton ? WHOLE_TEXT_BONUS : 0;
      return [duaIndex, lengthScore + openingBonus + wholeTextBonus];
    }),
  );
}

/** Lists, for each word of the query, the duas that recite it together with its neighbours. */
export function findRecitedFragments(normalizedQuery: string, index: SearchIndex): number[][] {
  const words = splitWords(normalizedQuery);
  const duaIndexesByWord = words.map((): number[] => []);
  for (let start = 0; start < Math.min(words.length, MAX_FRAGMENT_COUNT); start++) {
    for (let end = start + 1; end <= words.length; end++) {
      const skeleton = getQuerySkeleton(words.slice(start, end).join(' '));
      if (skeleton.length >= MIN_FRAGMENT_SKELETON_LENGTH) {
        const duaIndexes = findContaining(getDuaSkeletons(skeleton, index), skeleton);
        duaIndexesByWord.slice(start, end).forEach(list => list.push(...duaIndexes));
        break;
      }
    }
  }
  return duaIndexesByWord;
}
