import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Deferred } from '../../components/ui/Deferred';
import { AppSection } from './AppSection';
import { DisplaySection } from './DisplaySection';
import { LocationSection } from './LocationSection';
import { PrayerSection } from './PrayerSection';
import { RemindersSection } from './RemindersSection';
import { SettingLayout } from './SettingLayout';
import { WeatherSection } from './WeatherSection';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <SettingLayout title={t('settings.title')}>
      <PrayerSection />
      <RemindersSection />
      <Deferred>
        <LocationSection />
        <DisplaySection />
        <WeatherSection />
        <AppSection />
      </Deferred>
    </SettingLayout>
  );
}
