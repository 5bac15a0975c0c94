import { PRAYERS, type Prayer } from '../domain/prayer/types';
import type { ReminderSettings } from '../domain/reminders/types';
import type { Runtime } from './getRuntime';
import { requestNotificationPermission } from './requestNotificationPermission';
import { updateSettings } from './updateSettings';

export interface ReminderChange extends Partial<Omit<ReminderSettings, 'prayers'>> {
  prayers?: Partial<Record<Prayer, boolean>>;
}

function countEnabledReminders(reminders: ReminderSettings): number {
  const { prayers, morningAdhkar, eveningAdhkar } = reminders;
  return [...PRAYERS.map(prayer => prayers[prayer]), morningAdhkar, eveningAdhkar].filter(Boolean)
    .length;
}

/** Merges `change`, and requests the notification permission if it enables a reminder. */
export function updateReminderSettings(runtime: Runtime, change: ReminderChange): void {
  const { settings } = runtime.records;
  const previousCount = countEnabledReminders(settings.getValue().reminders);
  updateSettings(runtime, ({ reminders }) => ({
    reminders: { ...reminders, ...change, prayers: { ...reminders.prayers, ...change.prayers } },
  }));
  if (countEnabledReminders(settings.getValue().reminders) > previousCount) {
    requestNotificationPermission(runtime);
  }
}
