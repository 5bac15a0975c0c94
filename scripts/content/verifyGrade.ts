import { parseSourceRef } from '../../src/content/parseSourceRef';
import type { DuaEntry, Grade, SourceCollection } from '../../src/content/types';
import { getVerdict } from './getVerdict';
import { parseGradeLabel, STRENGTHS } from './parseGradeLabel';
import type { BilingualNote, CorpusRecord, Verdict } from './types';

const FIXED_GRADES: Partial<Record<SourceCollection, Grade>> = {
  quran: 'quranic',
  bukhari: 'sahih',
  muslim: 'sahih',
};
const ALBANI_COLLECTIONS = ['abudawud', 'tirmidhi', 'nasai', 'ibnmajah', 'adab'];

type NotePatterns = Record<keyof BilingualNote, RegExp>;

const GRADER_NAMES: Record<string, NotePatterns> = {
  'al-Albani': { english: /Albani/, arabic: /لألباني/ },
  'al-Hakim': { english: /Hakim/, arabic: /لحاكم/ },
  'al-Dhahabi': { english: /Dhahabi/, arabic: /لذهبي/ },
  'al-Mundhiri': { english: /Mundhiri/, arabic: /لمنذري/ },
  'al-Nawawi': { english: /Nawawi/, arabic: /لنووي/ },
  'Ibn Hajar': { english: /Ibn Hajar/, arabic: /ابن حجر/ },
  'Husayn Salim Asad': { english: /Asad/, arabic: /أسد/ },
  'Zubair Ali Zai': { english: /Ali Za/, arabic: /علي ز/ },
  "Shu'ayb al-Arna'ut": { english: /Arna/, arabic: /لأرن/ },
};
const LENIENCY: NotePatterns = { english: /lenien/, arabic: /تساهل/ };

type GradedDua = Pick<
  DuaEntry,
  'grade' | 'gradedBy' | 'verificationNote' | 'verificationNoteArabic'
>;

function isInBothNotes(patterns: NotePatterns | undefined, dua: GradedDua): boolean {
  return (
    patterns !== undefined &&
    patterns.english.test(dua.verificationNote) &&
    patterns.arabic.test(dua.verificationNoteArabic)
  );
}

/** "Hasan Sahih" agrees with both "Hasan" and "Sahih". */
function isSameVerdict(firstLabel: string, secondLabel: string): boolean {
  const strengths = [firstLabel, secondLabel].map(parseGradeLabel);
  const spansBoth = [firstLabel, secondLabel].some(label => /Hasan Sahih|حسن صحيح/.test(label));
  return (
    strengths.includes(undefined) ||
    strengths[0] === strengths[1] ||
    (spansBoth && strengths.includes('sahih'))
  );
}

function verifyOtherGraders(dua: GradedDua, label: string, record: CorpusRecord): string[] {
  const isUnreported = ({ grader, grade }: Verdict): boolean =>
    !isSameVerdict(label, grade) && !isInBothNotes(GRADER_NAMES[grader], dua);
  return record.grades
    .filter(isUnreported)
    .map(
      ({ grader, grade }) =>
        `${grader} grades ${record.ref} "${grade}", not "${label}", so both notes must name him`,
    );
}

function verifyAgainstLabel(dua: GradedDua, label: string, record: CorpusRecord): string[] {
  const limit = STRENGTHS.findIndex(strength => strength === parseGradeLabel(label));
  return STRENGTHS.findIndex(strength => strength === dua.grade) > limit
    ? [`grade "${dua.grade}" is not supported by ${dua.gradedBy}'s "${label}" on ${record.ref}`]
    : verifyOtherGraders(dua, label, record);
}

/** Checks `grade`, `gradedBy` and the notes against `record`, the first source of `dua`. */
export function verifyGrade(dua: GradedDua, record: CorpusRecord): string[] {
  const { collection } = parseSourceRef(record.ref);
  const fixedGrade = FIXED_GRADES[collection];
  if (fixedGrade) {
    return dua.grade === fixedGrade && dua.gradedBy === undefined
      ? []
      : [`first source ${record.ref} requires grade "${fixedGrade}" and no gradedBy`];
  }
  if (dua.grade === 'quranic') {
    return [`grade is "quranic" but the first source is ${record.ref}`];
  }
  const requiresAlbani = ALBANI_COLLECTIONS.includes(collection);
  if (!dua.gradedBy || (requiresAlbani && dua.gradedBy !== 'al-Albani')) {
    return [`first source ${record.ref} requires gradedBy${requiresAlbani ? ' "al-Albani"' : ''}`];
  }
  if (dua.gradedBy === 'al-Hakim' && !isInBothNotes(LENIENCY, dua)) {
    return ['gradedBy is "al-Hakim", so both notes must say that he is held to be lenient'];
  }
  const label = getVerdict(record, dua.gradedBy);
  if (label !== undefined) {
    return verifyAgainstLabel(dua, label, record);
  }
  if (requiresAlbani || (dua.gradedBy === 'al-Hakim' && collection === 'hakim')) {
    return [`${record.ref} has no verdict by ${dua.gradedBy}`];
  }
  return isInBothNotes(GRADER_NAMES[dua.gradedBy], dua)
    ? verifyOtherGraders(dua, dua.grade, record)
    : [`the corpus has no verdict by ${dua.gradedBy} on ${record.ref}, so both notes must cite it`];
}
