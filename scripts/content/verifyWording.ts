import { parseArabic } from './parseArabic';
import type { Citation } from './resolveRefs';
import type { BilingualNote, Corpus, Occurrence } from './types';
import { verifyPassage } from './verifyPassage';

const VOWELS_NOTE = { english: /vowel|vocalis/i, arabic: /تشكيل|ضبط|حركات|الشكل|مشكول/ };

export interface Wording {
  /** Passages separated by newlines. */
  arabic: string;
  citations: Citation[];
  note?: BilingualNote;
}

interface WordingResult {
  faults: string[];
  occurrences: Occurrence[];
}

function verifyCitationUse({ ref, records }: Citation, occurrences: Occurrence[]): string[] {
  const letters = occurrences
    .filter(({ record }) => records.includes(record))
    .flatMap(occurrence => occurrence.letters);
  if (letters.length === 0) {
    return [`${ref} is in sourceRefs but contains no passage`];
  }
  if (!ref.startsWith('quran:')) {
    return [];
  }
  const lastAyahIndex = records[0]?.arabic.match(/۝/g)?.length ?? 0;
  const ayahIndexes = new Set(letters.map(letter => letter.word.ayahIndex));
  return ayahIndexes.has(0) && ayahIndexes.has(lastAyahIndex)
    ? []
    : [`${ref} starts or ends with an ayah that contains no passage`];
}

/** Checks that each passage is in a cited record, with its vowels, and that each citation has one. */
export function verifyWording({ arabic, citations, note }: Wording, corpus: Corpus): WordingResult {
  const records = citations.flatMap(citation => citation.records);
  const results = arabic.split('\n').map(text => verifyPassage(parseArabic(text), records, corpus));
  const occurrences = results.flatMap(result => result.occurrences);
  const faults = results.flatMap(result => result.faults);
  if (results.every(result => result.occurrences.length > 0)) {
    faults.push(...citations.flatMap(citation => verifyCitationUse(citation, occurrences)));
  }
  const mentionsVowels =
    note && VOWELS_NOTE.english.test(note.english) && VOWELS_NOTE.arabic.test(note.arabic);
  if (results.some(result => result.hasUnsourcedVowels) && !mentionsVowels) {
    faults.push('no cited record is vocalised, so both notes must say that the vowels are ours');
  }
  return { faults, occurrences };
}
