import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import type { ScheduledReminder } from '../../domain/reminders/types';
import { addDays } from '../../domain/time/localDate';
import type { LocalDate } from '../../domain/time/types';
import { getLocalDate } from '../../domain/time/zone';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useToday } from '../../hooks/usePrayerDay';
import { useReminderSchedule } from '../../hooks/useReminderSchedule';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { formatDate } from '../../i18n/formatDate';
import { formatPrayerName } from '../../i18n/formatPrayerName';
import { Footnote } from './Footnote';
import { TestReminderRow } from './TestReminderRow';

function formatSubject(t: TFunction, { subject, localDate }: ScheduledReminder): string {
  return subject === 'morning' || subject === 'evening'
    ? t(`reminders.${subject}.title`)
    : formatPrayerName(t, subject, localDate);
}

function formatRelativeDate(t: TFunction, localDate: LocalDate, today: LocalDate): string {
  if (localDate === today) {
    return t('settings.schedule.today');
  }
  return localDate === addDays(today, 1)
    ? t('settings.schedule.tomorrow')
    : formatDate(t, localDate);
}

/** The time is that of the phone's own clock, also when the location is in another zone. */
function NextReminderRow({ reminder }: { reminder: ScheduledReminder }): ReactElement {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const timeZone = useDeviceState(state => state.timeZone);
  const today = useToday(null);
  return (
    <ListRow
      icon="bell-check-outline"
      tone="gold"
      title={t('settings.schedule.next')}
      subtitle={t('settings.schedule.nextValue', {
        subject: formatSubject(t, reminder),
        date: formatRelativeDate(t, getLocalDate(reminder.fireAt, timeZone), today),
        time: formatTime(reminder.fireAt, timeZone),
      })}
    />
  );
}

export function ReminderStatusCard(): ReactElement {
  const { t } = useTranslation();
  const schedule = useReminderSchedule();
  return (
    <>
      <ListCard>
        {schedule && <NextReminderRow reminder={schedule.nextReminder} />}
        {schedule && (
          <ListRow
            icon="calendar-check-outline"
            tone="gold"
            title={t('settings.schedule.lastDate')}
            subtitle={formatDate(t, schedule.lastDate)}
          />
        )}
        <TestReminderRow />
      </ListCard>
      <Footnote>{t('settings.schedule.footnote')}</Footnote>
    </>
  );
}
