import type { CorpusRecord } from './types';

/** Al-Hakim's own verdict follows the report: هذا حديث صحيح الإسناد. */
const HAKIM_VERDICT = /(?:حديث|إسناد) صحيح|صحيح (?:الإسناد|على شرط)/;

/** Returns the label that `grader` gives `record` in the corpus. */
export function getVerdict(record: CorpusRecord, grader: string): string | undefined {
  if (grader === 'al-Hakim' && record.ref.startsWith('hakim:')) {
    return HAKIM_VERDICT.exec(record.arabic.replace(/\p{M}/gu, ''))?.[0];
  }
  return record.grades.find(verdict => verdict.grader === grader)?.grade;
}
