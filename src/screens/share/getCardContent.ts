import type { TFunction } from 'i18next';
import type { Dua } from '../../content/types';
import type { Locale } from '../../hooks/useLocale';
import { formatCitation } from '../../i18n/formatCitation';
import { formatSourceRef } from '../../i18n/formatSourceRef';

/** Everything that is shared, as an image or as text. It holds library content only. */
export interface CardContent {
  title: string;
  arabic: string;
  translation: string | null;
  /** One source a line. The grade follows the first, which is the graded one. */
  attribution: string;
}

export function getCardContent(
  t: TFunction,
  { localize }: Locale,
  dua: Dua,
  includesTranslation: boolean,
): CardContent {
  const otherSources = dua.sourceRefs.slice(1).map(ref => formatSourceRef(t, ref));
  const gradeSuffix = dua.grade === 'quranic' ? '' : ` · ${t(`sources.grades.${dua.grade}`)}`;
  return {
    title: localize(dua, 'title'),
    arabic: dua.arabic,
    translation: includesTranslation ? dua.translation : null,
    attribution: [`${formatCitation(t, dua)}${gradeSuffix}`, ...otherSources].join('\n'),
  };
}

export function formatCardText({ title, arabic, translation, attribution }: CardContent): string {
  return [title, arabic, translation, attribution].filter(Boolean).join('\n\n');
}
