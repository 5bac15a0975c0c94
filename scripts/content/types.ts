import type { ParsedSourceRef } from '../../src/content/types';

export interface Verdict {
  grader: string;
  grade: string;
}

export interface CorpusRecord {
  /** The ref of this record, with the letter suffix if it has one: `muslim:2723a`. */
  ref: string;
  /** For an ayah range, the ayahs joined by " ۝ ". */
  arabic: string;
  grades: Verdict[];
}

export interface Corpus {
  /** Returns every record that the ref denotes, or an empty array. */
  findRecords(ref: ParsedSourceRef): CorpusRecord[];
  /** Returns the citable hadith records whose `arabic` matches `pattern`. */
  searchHadith(pattern: RegExp): CorpusRecord[];
  /** Returns the school of a fiqh passage, or undefined if `passageId` does not exist. */
  findPassageSchool(passageId: string): string | undefined;
}

export interface Word {
  /** NFC, with marks and without punctuation. */
  text: string;
  /** The letters of `text`, folded for locating. */
  key: string;
  /** Number of ۝ signs before the word. */
  ayahIndex: number;
  isVocalised: boolean;
}

export interface Letter {
  base: string;
  /** A short vowel, tanwin or sukun; empty if there is none. */
  vowel: string;
  hasShadda: boolean;
  word: Word;
  indexInWord: number;
}

export interface ParsedArabic {
  words: Word[];
  letters: Letter[];
  /** One folded character for each element of `letters`. */
  key: string;
}

/** The letters of `record` that correspond, index by index, to those of a passage. */
export interface Occurrence {
  record: CorpusRecord;
  letters: Letter[];
}

export interface BilingualNote {
  english: string;
  arabic: string;
}
