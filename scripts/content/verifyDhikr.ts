import type { Dhikr } from '../../src/content/types';
import { resolveRefs } from './resolveRefs';
import type { Corpus } from './types';
import { verifyCount } from './verifyCount';
import { verifyWording } from './verifyWording';

type CitedDhikr = Pick<Dhikr, 'arabic' | 'citedCount' | 'sourceRefs' | 'contextRefs'>;

/** Returns the faults of `dhikr`. Its count must be in the first of `contextRefs`, the one displayed. */
export function verifyDhikr(dhikr: CitedDhikr, corpus: Corpus): string[] {
  const sources = resolveRefs(dhikr.sourceRefs, corpus);
  const contexts = resolveRefs(dhikr.contextRefs, corpus);
  const { faults, occurrences } = verifyWording(
    { arabic: dhikr.arabic, citations: sources.citations },
    corpus,
  );
  const countRecords = contexts.citations[0]?.records ?? [];
  return [
    ...sources.faults,
    ...contexts.faults,
    ...faults,
    ...verifyCount(dhikr.citedCount, countRecords, occurrences),
  ];
}
