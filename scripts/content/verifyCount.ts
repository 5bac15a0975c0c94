import { getVerdict } from './getVerdict';
import { isCountStated } from './isCountStated';
import { parseGradeLabel } from './parseGradeLabel';
import type { CorpusRecord, Occurrence } from './types';

function isWeak(record: CorpusRecord): boolean {
  const strength = parseGradeLabel(getVerdict(record, 'al-Albani') ?? '');
  return strength === 'daif' || strength === 'mawdu';
}

/** Checks that one of `records` that is not weak states `count` or repeats the wording so often. */
export function verifyCount(
  count: number,
  records: CorpusRecord[],
  occurrences: Occurrence[],
): string[] {
  const isRepeated = (record: CorpusRecord): boolean =>
    occurrences.filter(occurrence => occurrence.record === record).length === count;
  return records.some(
    record => !isWeak(record) && (isCountStated(count, record) || isRepeated(record)),
  )
    ? []
    : [`citedCount ${count} is stated by no cited record that al-Albani does not grade weak`];
}
