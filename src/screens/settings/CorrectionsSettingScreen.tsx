import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/ListCard';
import { Note } from '../../components/ui/Note';
import { PRAYERS } from '../../domain/prayer/types';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import type { ScreenProps } from '../../navigation/types';
import { settingsRecord } from '../../store/records/settingsRecord';
import { CorrectionRow } from './CorrectionRow';
import { Footnote } from './Footnote';
import { formatTodayCaption } from './formatTodayCaption';
import { SettingLayout } from './SettingLayout';

export function CorrectionsSettingScreen({
  navigation,
}: ScreenProps<'CorrectionsSetting'>): ReactElement {
  const { t } = useTranslation();
  const location = useActiveLocation();
  const minuteValues = Object.values(useSetting('corrections'));
  const updateSettings = useUpdateSettings();
  return (
    <SettingLayout
      title={t('settings.corrections.title')}
      subtitle={location ? formatTodayCaption(t, location) : undefined}
      description={t('settings.corrections.description')}
    >
      {!location && (
        <Note
          icon="map-marker-alert-outline"
          title={t('settings.corrections.noLocation')}
          actions={[
            {
              label: t('settings.setLocation'),
              onPress: () => navigation.navigate('LocationOptions', { target: 'current' }),
            },
          ]}
        />
      )}
      <ListCard>
        {PRAYERS.map(prayer => (
          <CorrectionRow key={prayer} prayer={prayer} />
        ))}
      </ListCard>
      {minuteValues.some(minutes => minutes < 0) && (
        <Note message={t('settings.corrections.earlyWarning')} />
      )}
      <Button
        variant="outline"
        icon="restore"
        label={t('settings.corrections.reset')}
        disabled={minuteValues.every(minutes => minutes === 0)}
        onPress={() => updateSettings({ corrections: settingsRecord.defaultValue.corrections })}
      />
      <Footnote>{t('settings.corrections.footnote')}</Footnote>
    </SettingLayout>
  );
}
