import type { ReminderSettings } from './types';

export function hasEnabledReminder(reminders: ReminderSettings): boolean {
  return (
    Object.values(reminders.prayers).includes(true) ||
    reminders.morningAdhkar !== null ||
    reminders.eveningAdhkar !== null
  );
}
