import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui/Icon';
import { ListCard } from '../../components/ui/ListCard';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { PRAYERS, type Prayer } from '../../domain/prayer/types';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting } from '../../hooks/useSetting';
import { updateReminderSettings } from '../../tasks/updateReminderSettings';
import { ReminderNotes } from './ReminderNotes';
import { ReminderOffsetCard } from './ReminderOffsetCard';
import { ReminderStatusCard } from './ReminderStatusCard';
import { SettingLayout } from './SettingLayout';

const PRAYER_ICONS: Record<Prayer, IconName> = {
  fajr: 'weather-sunset-up',
  dhuhr: 'weather-sunny',
  asr: 'sun-angle-outline',
  maghrib: 'weather-sunset-down',
  isha: 'weather-night',
};

export function PrayerRemindersSettingScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { prayers } = useSetting('reminders');

  function setPrayersEnabled(selection: readonly Prayer[], isEnabled: boolean): void {
    updateReminderSettings(runtime, {
      prayers: Object.fromEntries(selection.map(prayer => [prayer, isEnabled])),
    });
  }

  return (
    <SettingLayout title={t('settings.prayerReminders.title')}>
      <ListCard>
        <SwitchRow
          icon="bell-outline"
          title={t('settings.prayerReminders.all')}
          isOn={PRAYERS.every(prayer => prayers[prayer])}
          onChange={isOn => setPrayersEnabled(PRAYERS, isOn)}
        />
      </ListCard>
      <ListCard>
        {PRAYERS.map(prayer => (
          <SwitchRow
            key={prayer}
            icon={PRAYER_ICONS[prayer]}
            title={t(`prayer.names.${prayer}`)}
            isOn={prayers[prayer]}
            onChange={isOn => setPrayersEnabled([prayer], isOn)}
          />
        ))}
      </ListCard>
      {/* Below the switches, so that a note appearing does not move them. */}
      <ReminderNotes />
      <ReminderOffsetCard />
      <ReminderStatusCard />
    </SettingLayout>
  );
}
