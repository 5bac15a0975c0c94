import { parseSourceRef } from '../../src/content/parseSourceRef';
import type { SourceRef } from '../../src/content/types';
import type { Corpus, CorpusRecord } from './types';

export interface Citation {
  ref: SourceRef;
  records: CorpusRecord[];
}

interface ResolvedRefs {
  citations: Citation[];
  faults: string[];
}

/** Returns a citation for each of `refs` that resolves, and a fault for each of the others. */
export function resolveRefs(refs: SourceRef[], corpus: Corpus): ResolvedRefs {
  const resolved: ResolvedRefs = { citations: [], faults: [] };
  for (const ref of refs) {
    let parsedRef;
    try {
      parsedRef = parseSourceRef(ref);
    } catch (error) {
      resolved.faults.push((error as Error).message);
      continue;
    }
    const records = corpus.findRecords(parsedRef);
    if (records.length > 0) {
      resolved.citations.push({ ref, records });
    } else {
      resolved.faults.push(`ref "${ref}" is not in the corpus`);
    }
  }
  return resolved;
}
