import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Grade } from '../../content/types';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tones';

const APPEARANCES: Record<Grade, { icon: IconName; tone: Tone }> = {
  sahih: { icon: 'check-decagram', tone: 'primary' },
  hasan: { icon: 'check-decagram-outline', tone: 'primary' },
  quranic: { icon: 'book-open-page-variant', tone: 'gold' },
  daif: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function GradeBadge({ grade }: { grade: Grade }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`sources.grades.${grade}`)} {...APPEARANCES[grade]} />;
}
