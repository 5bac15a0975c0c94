import type { ZonedCoordinates } from '../location/types';
import { calculatePrayerDays } from '../prayer/calculatePrayerDays';
import { PRAYERS, type CalculationSettings } from '../prayer/types';
import { addDays } from '../time/localDate';
import type { Instant, LocalDate, TimeZone } from '../time/types';
import { MINUTE_MS } from '../time/units';
import { getLocalDate, toInstant } from '../time/zone';
import type { ReminderSettings, ScheduledReminder } from './types';

const PLANNED_DATE_COUNT = 6;
const MAX_REMINDER_COUNT = 60;

export interface ReminderPlanInput {
  now: Instant;
  location: ZonedCoordinates;
  /** Adhkar times are readings of the phone's own clock. */
  deviceTz: TimeZone;
  settings: CalculationSettings & { reminders: ReminderSettings };
}

/** Yesterday, whose Isha can fall after midnight, then today and the next five dates. */
function listPlannedDates(now: Instant, tz: TimeZone): LocalDate[] {
  const today = getLocalDate(now, tz);
  return Array.from({ length: PLANNED_DATE_COUNT + 1 }, (_, index) => addDays(today, index - 1));
}

function planPrayerReminders({ now, location, settings }: ReminderPlanInput): ScheduledReminder[] {
  const { prayers, offsetMin } = settings.reminders;
  const enabledPrayers = PRAYERS.filter(prayer => prayers[prayer]);
  if (enabledPrayers.length === 0) {
    return [];
  }
  const days = calculatePrayerDays(listPlannedDates(now, location.tz), location, settings);
  return days.flatMap(({ localDate, times }) =>
    enabledPrayers.map(prayer => ({
      id: `${localDate}-${prayer}`,
      kind: 'prayer' as const,
      subject: prayer,
      fireAt: times[prayer] - offsetMin * MINUTE_MS,
      localDate,
    })),
  );
}

function planAdhkarReminders({ now, deviceTz, settings }: ReminderPlanInput): ScheduledReminder[] {
  return (['morning', 'evening'] as const).flatMap(subject => {
    const clockTime = settings.reminders[`${subject}Adhkar`];
    if (clockTime === null) {
      return [];
    }
    return listPlannedDates(now, deviceTz).map(localDate => ({
      id: `${localDate}-${subject}`,
      kind: 'adhkar' as const,
      subject,
      fireAt: toInstant(localDate, clockTime, deviceTz),
      localDate,
    }));
  });
}

/** The reminders later than `now`, soonest first. */
export function planReminders(input: ReminderPlanInput): ScheduledReminder[] {
  return [...planPrayerReminders(input), ...planAdhkarReminders(input)]
    .filter(reminder => reminder.fireAt > input.now)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MAX_REMINDER_COUNT);
}
