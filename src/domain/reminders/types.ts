import type { Prayer } from '../prayer/types';
import type { ClockTime, Instant, LocalDate } from '../time/types';

export const MAX_REMINDER_OFFSET_MINUTES = 30;

export interface ReminderSettings {
  prayers: Record<Prayer, boolean>;
  /** Minutes before the prayer, from 0 to `MAX_REMINDER_OFFSET_MINUTES`. */
  offsetMin: number;
  morningAdhkar: ClockTime | null;
  eveningAdhkar: ClockTime | null;
}

export interface ScheduledReminder {
  id: string;
  kind: 'prayer' | 'adhkar';
  subject: Prayer | 'morning' | 'evening';
  fireAt: Instant;
  localDate: LocalDate;
}
