import { compareWithHadith } from './compareWithHadith';
import { compareWithQuran } from './compareWithQuran';
import { findOccurrences } from './findOccurrences';
import type { Corpus, CorpusRecord, Occurrence, ParsedArabic } from './types';

/** A vocalised text has a mark on about two letters in three, an unvocalised one on almost none. */
const MIN_VOCALISED_RATIO = 0.25;
const SEARCH_LETTER_COUNT = 12;
const SEARCH_CLASSES: Record<string, string> = { ا: '[اأإآ]', ء: '[ءؤئ]', ي: '[يى]' };

export interface PassageResult {
  faults: string[];
  occurrences: Occurrence[];
  /** The passage occurs in the cited records, but only without vowels. */
  hasUnsourcedVowels: boolean;
}

function isVocalised({ letters }: Occurrence): boolean {
  const markedLetterCount = letters.filter(letter => letter.vowel !== '').length;
  return markedLetterCount / letters.length >= MIN_VOCALISED_RATIO;
}

/** Names the word that follows the longest leading part of `passage` found in `records`. */
function describeMissingPassage(passage: ParsedArabic, records: CorpusRecord[]): string {
  const keys = passage.words.map(word => word.key);
  let matchedCount = Math.max(keys.length - 1, 0);
  while (matchedCount > 0 && !findOccurrences(keys.slice(0, matchedCount).join(''), records)[0]) {
    matchedCount -= 1;
  }
  const previousWord = passage.words[matchedCount - 1];
  const position = previousWord ? `after "${previousWord.text}"` : 'at the start of a passage';
  return `no record of sourceRefs has "${passage.words[matchedCount]?.text ?? ''}" ${position}`;
}

function findVocalisedRecord(passage: ParsedArabic, corpus: Corpus): CorpusRecord | undefined {
  const pattern = [...passage.key.slice(0, SEARCH_LETTER_COUNT)]
    .map(letter => SEARCH_CLASSES[letter] ?? letter)
    .join('[^\u0621-\u064A]*');
  return findOccurrences(passage.key, corpus.searchHadith(new RegExp(pattern))).find(isVocalised)
    ?.record;
}

function getFewestFaults(faultLists: string[][]): string[] {
  return faultLists.reduce((fewest, faults) => (faults.length < fewest.length ? faults : fewest));
}

/**
 * Compares `passage` with its closest occurrence in `records`. Tanzil's text takes precedence
 * over a hadith, and a vocalised hadith over an unvocalised one, which any vowels would match.
 */
export function verifyPassage(
  passage: ParsedArabic,
  records: CorpusRecord[],
  corpus: Corpus,
): PassageResult {
  const occurrences = findOccurrences(passage.key, records);
  const result = { occurrences, hasUnsourcedVowels: false };
  if (occurrences.length === 0) {
    return { ...result, faults: [describeMissingPassage(passage, records)] };
  }
  const inQuran = occurrences.filter(({ record }) => record.ref.startsWith('quran:'));
  if (inQuran.length > 0) {
    const faults = getFewestFaults(inQuran.map(found => compareWithQuran(passage, found)));
    return { ...result, faults };
  }
  const vocalised = occurrences.filter(isVocalised);
  const hasUnsourcedVowels = vocalised.length === 0;
  const faults = getFewestFaults(
    (hasUnsourcedVowels ? occurrences : vocalised).map(found => compareWithHadith(passage, found)),
  );
  const uncitedRecord = hasUnsourcedVowels && findVocalisedRecord(passage, corpus);
  if (uncitedRecord) {
    faults.push(`sourceRefs has no vocalised record, but ${uncitedRecord.ref} is one`);
  }
  return { occurrences, faults, hasUnsourcedVowels };
}
