import type { Prayer, School } from '../domain/prayer/types';

export type Grade = 'sahih' | 'hasan' | 'daif' | 'quranic';

export type Grader =
  | 'al-Albani'
  | 'al-Hakim'
  | 'al-Dhahabi'
  | 'al-Mundhiri'
  | 'al-Nawawi'
  | 'Ibn Hajar'
  | 'Husayn Salim Asad'
  | "Shu'ayb al-Arna'ut";

/** `<collection>:<number>`, `quran:<surah>:<ayah>` or `quran:<surah>:<first>-<last>`. */
export type SourceRef = string;

export const SOURCE_COLLECTIONS = [
  'quran',
  'bukhari',
  'muslim',
  'abudawud',
  'tirmidhi',
  'nasai',
  'ibnmajah',
  'adab',
  'ahmad',
  'darimi',
  'hakim',
  'nasai-amal',
  'ibnsunni',
] as const;
export type SourceCollection = (typeof SOURCE_COLLECTIONS)[number];

export interface ParsedSourceRef {
  collection: SourceCollection;
  /** `6312` for a hadith; `2:255` or `2:285-286` for the Qur'an. */
  number: string;
}

/** A departure of the displayed Arabic from the cited record. */
export interface WordingChange {
  sourceText: string;
  displayText: string;
  reason: string;
}

/** A dua as it is written in `duas/<category>.json`. */
export interface DuaEntry {
  /** Permanent: saved items and progress refer to it. */
  id: string;
  category: string;
  secondaryCategories?: string[];
  title: string;
  titleArabic: string;
  /** A newline separates passages that are not contiguous in the source. */
  arabic: string;
  /** Number of leading words of `arabic` that form a complete phrase, for list previews. */
  openingWordCount: number;
  translit: string;
  translation: string;
  /** Records that contain the wording, strongest first. */
  sourceRefs: [SourceRef, ...SourceRef[]];
  /** Records that give the occasion or the count but not the wording. */
  contextRefs?: SourceRef[];
  /** The report of the occasion, `contextRefs[0]`, names the phrase without spelling it out. */
  isWordingFromAnotherOccasion?: true;
  grade: Grade;
  gradedBy?: Grader;
  citedCount?: number;
  verificationNote: string;
  verificationNoteArabic: string;
  keywords: string[];
  wordingChanges?: WordingChange[];
}

export interface Dua extends DuaEntry {
  /** `arabic` without vowel marks. */
  readonly arabicPlain: string;
  /** `translit` without apostrophes and hyphens. */
  readonly translitPlain: string;
}

export type CategoryGroup = 'daily' | 'worship' | 'occasions' | 'general';

export interface Category {
  id: string;
  name: string;
  nameArabic: string;
  group: CategoryGroup;
  order: number;
  /** A Material Design Icons name. */
  icon: string;
  /** Search terms that apply to every dua of the category. */
  keywords: string[];
  /** Duas listed first, in this order. The rest follow in file order. */
  leadingDuaIds?: string[];
}

export type ProgramId = 'morning' | 'evening' | 'after-prayer' | 'sleep' | 'waking';

export interface ProgramStep {
  duaId: string;
  /** 1, or the `citedCount` of the dua. */
  count: number;
}

export interface Program {
  id: ProgramId;
  title: string;
  titleArabic: string;
  /** Three paragraphs: why these steps, what is left out, and where the counts come from. */
  introNote: string;
  introNoteArabic: string;
  steps: ProgramStep[];
}

export interface Dhikr {
  id: string;
  /** Short label for a chip. */
  name: string;
  nameArabic: string;
  arabic: string;
  translit: string;
  translation: string;
  citedCount: number;
  /** When the count applies, as a phrase that follows the number: "after each prayer". */
  occasion: string;
  occasionArabic: string;
  /** Records that contain the wording. */
  sourceRefs: SourceRef[];
  /** Records that give the count; the first is displayed. */
  contextRefs: SourceRef[];
}

export interface DivineName {
  /** 1 to 99. */
  index: number;
  arabic: string;
  translit: string;
  meaning: string;
  meaningArabic: string;
}

export interface DivineNameList {
  provenanceNote: string;
  provenanceNoteArabic: string;
  /** Records that contain the list. */
  sourceRefs: SourceRef[];
  /** Records that state the number without a list. */
  contextRefs: SourceRef[];
  names: DivineName[];
}

export type Ruling = 'fard' | 'sunnahMuakkadah' | 'sunnah' | 'witr' | 'nafl';

export interface PrayerUnit {
  name: string;
  nameArabic: string;
  ruling: Ruling;
  /** The school's own term for the ruling. */
  rulingLabel: string;
  rulingLabelArabic: string;
  count: number;
  obligatory: boolean;
  note?: string;
  noteArabic?: string;
}

export interface FiqhSource {
  book: string;
  bookArabic: string;
  author: string;
  authorArabic: string;
  passageIds: string[];
}

export interface PrayerRakah {
  prayer: Prayer | 'jumuah';
  school: School;
  units: PrayerUnit[];
  /** The preferred or necessity limit within the time window, in words. */
  windowNote?: string;
  windowNoteArabic?: string;
  /** Further voluntary units and differences inside the school. */
  note?: string;
  noteArabic?: string;
  sources: FiqhSource[];
  hadithRefs: SourceRef[];
}
