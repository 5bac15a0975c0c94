import type { DuaEntry } from '../../src/content/types';
import { getVerdict } from './getVerdict';
import { parseGradeLabel } from './parseGradeLabel';
import { resolveRefs } from './resolveRefs';
import { reverseWordingChanges } from './reverseWordingChanges';
import type { Corpus, CorpusRecord } from './types';
import { verifyCount } from './verifyCount';
import { verifyGrade } from './verifyGrade';
import { verifyWording } from './verifyWording';

function isFabricated(record: CorpusRecord): boolean {
  return parseGradeLabel(getVerdict(record, 'al-Albani') ?? '') === 'mawdu';
}

/** Returns the faults in the references, wording, grade and count of `dua`. */
export function verifyDua(dua: DuaEntry, corpus: Corpus): string[] {
  const sources = resolveRefs(dua.sourceRefs, corpus);
  const contexts = resolveRefs(dua.contextRefs ?? [], corpus);
  const reversed = reverseWordingChanges(dua.arabic, dua.wordingChanges ?? []);
  const inputFaults = [...sources.faults, ...contexts.faults, ...reversed.faults];
  if (inputFaults.length > 0) {
    return inputFaults;
  }
  const note = { english: dua.verificationNote, arabic: dua.verificationNoteArabic };
  const { faults, occurrences } = verifyWording(
    { arabic: reversed.arabic, citations: sources.citations, note },
    corpus,
  );
  const matchedRecords = [...new Set(occurrences.map(occurrence => occurrence.record))];
  const firstRecord = sources.citations[0]?.records.find(record => matchedRecords.includes(record));
  const citedRecords = [...sources.citations, ...contexts.citations].flatMap(
    citation => citation.records,
  );
  return [
    ...faults,
    ...(firstRecord ? verifyGrade(dua, firstRecord) : []),
    ...matchedRecords.filter(isFabricated).map(({ ref }) => `al-Albani grades ${ref} fabricated`),
    ...(dua.citedCount ? verifyCount(dua.citedCount, citedRecords, occurrences) : []),
  ];
}
