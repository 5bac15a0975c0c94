import type { TFunction } from 'i18next';
import type { Location } from '../domain/location/types';
import { planReminders } from '../domain/reminders/planReminders';
import type { ScheduledReminder } from '../domain/reminders/types';
import type { Instant } from '../domain/time/types';
import { MINUTE_MS } from '../domain/time/units';
import { getClockTime } from '../domain/time/zone';
import { formatClockTime } from '../i18n/formatClockTime';
import { formatPrayerName } from '../i18n/formatPrayerName';
import { getI18n } from '../i18n/getI18n';
import type { NotificationContent, ReminderNotification } from '../services/ReminderScheduler';
import { getActiveLocation } from './getActiveLocation';
import { getLanguage } from './getLanguage';
import type { Runtime } from './getRuntime';
import { createProgramLink, TODAY_LINK } from './links';

export interface PlannedNotification {
  reminder: ScheduledReminder;
  notification: ReminderNotification;
}

interface TextContext {
  t: TFunction;
  location: Location;
  offsetMin: number;
  uses24HourClock: boolean;
}

function describeReminder(
  { id, subject, fireAt, localDate }: ScheduledReminder,
  { t, location, offsetMin, uses24HourClock }: TextContext,
): NotificationContent {
  if (subject === 'morning' || subject === 'evening') {
    return {
      id,
      title: t(`reminders.${subject}.title`),
      body: t(`reminders.${subject}.body`),
      channel: { id: 'adhkar', name: t('reminders.adhkarChannel') },
      link: createProgramLink(subject),
    };
  }
  const prayer = formatPrayerName(t, subject, localDate);
  const clockTime = getClockTime(fireAt + offsetMin * MINUTE_MS, location.tz);
  const time = formatClockTime(t, clockTime, uses24HourClock);
  return {
    id,
    title:
      offsetMin === 0
        ? t('reminders.prayerNow', { prayer })
        : t('reminders.prayerSoon', { prayer, duration: t('time.minutes', { count: offsetMin }) }),
    body: location.label
      ? t('reminders.timeInCity', { time, city: location.label })
      : t('reminders.time', { time }),
    channel: { id: 'prayer', name: t('reminders.prayerChannel') },
    link: TODAY_LINK,
  };
}

/** The reminders in the interval (`after`, `until`], each with its text in the user's language. */
export function planNotifications(
  runtime: Runtime,
  after: Instant,
  until: Instant = Infinity,
): PlannedNotification[] {
  const location = getActiveLocation(runtime);
  if (!location) {
    return [];
  }
  const { device } = runtime.services;
  const settings = runtime.records.settings.getValue();
  const context: TextContext = {
    t: getI18n(getLanguage(runtime)).t,
    location,
    offsetMin: settings.reminders.offsetMin,
    uses24HourClock: device.uses24HourClock(),
  };
  return planReminders({ now: after, location, deviceTz: device.getTimeZone(), settings })
    .filter(({ fireAt }) => fireAt <= until)
    .map(reminder => ({
      reminder,
      notification: { ...describeReminder(reminder, context), fireAt: reminder.fireAt },
    }));
}
