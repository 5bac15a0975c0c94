import { useStore } from 'zustand';
import type { ScheduledReminder } from '../domain/reminders/types';
import type { LocalDate } from '../domain/time/types';
import { useDeviceState } from './useDeviceState';
import { useRecord } from './useRecord';
import { useRuntime } from './useRuntime';

export interface ReminderSchedule {
  nextReminder: ScheduledReminder;
  lastDate: LocalDate;
}

/** Null if nothing is pending, or if the latest rebuild failed and the schedule is incomplete. */
export function useReminderSchedule(): ReminderSchedule | null {
  const hasFailed = useStore(useRuntime().session.reminders, status => status.hasFailed);
  const now = useDeviceState(state => state.now);
  const pending = useRecord('scheduledReminders', reminders => reminders).filter(
    ({ fireAt }) => fireAt > now,
  );
  const [nextReminder] = pending;
  const lastReminder = pending[pending.length - 1];
  return nextReminder && lastReminder && !hasFailed
    ? { nextReminder, lastDate: lastReminder.localDate }
    : null;
}
