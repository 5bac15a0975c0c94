import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { PRAYERS } from '../../domain/prayer/types';
import type { ReminderSettings } from '../../domain/reminders/types';
import { useSetting } from '../../hooks/useSetting';
import { AdhkarReminderRows } from './AdhkarReminderRows';
import { formatReminderOffset } from './formatReminderOffset';
import { ReminderNotes } from './ReminderNotes';
import { ReminderStatusCard } from './ReminderStatusCard';

function describePrayerReminders(t: TFunction, { prayers, offsetMin }: ReminderSettings): string {
  const names = PRAYERS.filter(prayer => prayers[prayer]).map(prayer =>
    t(`prayer.names.${prayer}`),
  );
  if (names.length === 0) {
    return t('settings.off');
  }
  const selection =
    names.length === PRAYERS.length
      ? t('settings.prayerReminders.all')
      : names.join(t('common.listSeparator'));
  return `${selection} · ${formatReminderOffset(t, offsetMin)}`;
}

export function RemindersSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reminders = useSetting('reminders');
  return (
    <>
      <SectionTitle>{t('settings.sections.reminders')}</SectionTitle>
      <ReminderNotes />
      <ListCard>
        <ListRow
          icon="bell-outline"
          title={t('settings.prayerReminders.title')}
          subtitle={describePrayerReminders(t, reminders)}
          onPress={() => navigation.navigate('PrayerRemindersSetting')}
        />
        <AdhkarReminderRows period="morning" />
        <AdhkarReminderRows period="evening" />
      </ListCard>
      <ReminderStatusCard />
    </>
  );
}
