import type { TFunction } from 'i18next';
import { parseSourceRef } from '../content';
import type { SourceRef } from '../content/types';

/** `bukhari:6312` as "Sahih al-Bukhari 6312". */
export function formatSourceRef(t: TFunction, sourceRef: SourceRef): string {
  const { collection, number } = parseSourceRef(sourceRef);
  const directionMark = number.includes('-') ? t('sources.rangeDirectionMark') : '';
  return `${t(`sources.collections.${collection}`)} ${directionMark}${number}`;
}
