import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SchoolOptions } from '../../components/prayer/SchoolOptions';
import { ListCard } from '../../components/ui/ListCard';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useSchool } from '../../hooks/useSchool';
import { useUpdateSettings } from '../../hooks/useSetting';
import { AsrRow } from './AsrRow';
import { Footnote } from './Footnote';
import { SettingLayout } from './SettingLayout';

export function SchoolSettingScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedSchool = useSchool();
  const updateSettings = useUpdateSettings();
  return (
    <SettingLayout
      title={t('settings.school.title')}
      description={t('settings.school.description')}
    >
      <SchoolOptions
        selectedSchool={selectedSchool}
        onSelect={school => updateSettings({ school })}
      />
      <SectionTitle>{t('settings.school.separate')}</SectionTitle>
      <ListCard>
        <AsrRow />
      </ListCard>
      <Footnote>{t('settings.school.asrFootnote')}</Footnote>
    </SettingLayout>
  );
}
