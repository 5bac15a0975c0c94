import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AsrOptions } from '../../components/prayer/AsrOptions';
import { SettingLayout } from './SettingLayout';
import { TimesPreviewCard } from './TimesPreviewCard';

export function AsrSettingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingLayout title={t('prayer.asrTitle')} description={t('settings.asrDescription')}>
      <TimesPreviewCard prayers={['asr']} />
      <AsrOptions />
    </SettingLayout>
  );
}
