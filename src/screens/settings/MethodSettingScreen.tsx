import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MethodOptions } from '../../components/prayer/MethodOptions';
import { SettingLayout } from './SettingLayout';
import { TimesPreviewCard } from './TimesPreviewCard';

export function MethodSettingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingLayout title={t('prayer.methodTitle')} description={t('settings.methodDescription')}>
      <TimesPreviewCard prayers={['fajr', 'isha']} />
      <MethodOptions />
    </SettingLayout>
  );
}
