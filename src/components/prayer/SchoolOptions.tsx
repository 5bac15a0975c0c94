import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SCHOOLS, type School } from '../../domain/prayer/types';
import { useLocale } from '../../hooks/useLocale';
import { ArabicText } from '../ui/ArabicText';
import { ListCard } from '../ui/ListCard';
import { RadioRow } from '../ui/RadioRow';

interface SchoolOptionsProps {
  selectedSchool: School | null;
  onSelect(school: School): void;
}

const ARABIC_NAMES: Record<School, string> = {
  hanafi: 'حنفي',
  shafii: 'شافعي',
  maliki: 'مالكي',
  hanbali: 'حنبلي',
};

export function SchoolOptions({ selectedSchool, onSelect }: SchoolOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { isRtl } = useLocale();
  return (
    <ListCard role="radiogroup">
      {SCHOOLS.map(school => (
        <RadioRow
          key={school}
          title={t(`prayer.schools.${school}`)}
          isSelected={school === selectedSchool}
          onSelect={() => onSelect(school)}
          trailing={
            isRtl ? null : (
              <ArabicText size={22} scale={1}>
                {ARABIC_NAMES[school]}
              </ArabicText>
            )
          }
        />
      ))}
    </ListCard>
  );
}
