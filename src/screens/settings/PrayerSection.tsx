import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { AsrRow } from './AsrRow';
import { CalculationMethodRow } from './CalculationMethodRow';
import { CorrectionSummaryRow } from './CorrectionSummaryRow';
import { HighLatitudeRow } from './HighLatitudeRow';
import { SchoolRow } from './SchoolRow';

export function PrayerSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('settings.sections.prayer')}</SectionTitle>
      <ListCard>
        <SchoolRow />
        <CalculationMethodRow />
        <AsrRow />
        <HighLatitudeRow />
        <CorrectionSummaryRow />
      </ListCard>
    </>
  );
}
