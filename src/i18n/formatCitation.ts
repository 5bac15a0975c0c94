import type { TFunction } from 'i18next';
import type { Dua } from '../content/types';
import { formatSourceRef } from './formatSourceRef';

/** The strongest source, after the record of the occasion if that source is about another one. */
export function formatCitation(t: TFunction, dua: Dua): string {
  const source = formatSourceRef(t, dua.sourceRefs[0]);
  const occasionRef = dua.isWordingFromAnotherOccasion && dua.contextRefs?.[0];
  return occasionRef
    ? t('sources.occasionAndWording', { occasion: formatSourceRef(t, occasionRef), source })
    : source;
}
