import type { DivineNameList } from '../../src/content/types';
import { resolveRefs } from './resolveRefs';
import type { Corpus } from './types';
import { verifyWording } from './verifyWording';

type CitedNames = Pick<DivineNameList, 'sourceRefs' | 'contextRefs'> & {
  names: { arabic: string }[];
};

/**
 * Returns the faults in the wording and order of `list`. The report separates the first name from
 * the rest by a clause, so the names form two passages.
 */
export function verifyDivineNames(list: CitedNames, corpus: Corpus): string[] {
  const sources = resolveRefs(list.sourceRefs, corpus);
  const [firstName, ...otherNames] = list.names.map(name => name.arabic);
  const arabic = `${firstName}\n${otherNames.join(' ')}`;
  return [
    ...sources.faults,
    ...resolveRefs(list.contextRefs, corpus).faults,
    ...verifyWording({ arabic, citations: sources.citations }, corpus).faults,
  ];
}
