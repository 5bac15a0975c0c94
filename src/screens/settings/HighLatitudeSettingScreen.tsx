import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { Note } from '../../components/ui/Note';
import { RadioRow } from '../../components/ui/RadioRow';
import { HIGH_LATITUDE_RULES } from '../../domain/prayer/types';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useUpdateSettings } from '../../hooks/useSetting';
import { Footnote } from './Footnote';
import { SettingLayout } from './SettingLayout';
import { TimesPreviewCard } from './TimesPreviewCard';

export function HighLatitudeSettingScreen(): ReactElement {
  const { t } = useTranslation();
  const { method, highLat } = useCalculationSettings();
  const updateSettings = useUpdateSettings();
  const hasOwnRule = method === 'MoonsightingCommittee';
  return (
    <SettingLayout
      title={t('settings.highLatitude.title')}
      description={t('settings.highLatitude.description')}
    >
      {hasOwnRule && (
        <Note
          title={t('settings.highLatitude.notInUse')}
          message={t('settings.highLatitude.moonsighting')}
        />
      )}
      <TimesPreviewCard prayers={['fajr', 'isha']} />
      <ListCard role="radiogroup">
        {HIGH_LATITUDE_RULES.map(rule => (
          <RadioRow
            key={rule}
            title={t(`settings.highLatitude.rules.${rule}.name`)}
            subtitle={t(`settings.highLatitude.rules.${rule}.description`)}
            isSelected={rule === highLat}
            onSelect={() => updateSettings({ highLat: rule })}
          />
        ))}
      </ListCard>
      <Footnote>{t('settings.highLatitude.scope')}</Footnote>
      {!hasOwnRule && <Footnote>{t('settings.highLatitude.moonsighting')}</Footnote>}
    </SettingLayout>
  );
}
