import { useStore } from 'zustand';
import { hasEnabledReminder } from '../domain/reminders/hasEnabledReminder';
import { useActiveLocation } from './useActiveLocation';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';

const REMINDER_ISSUES = ['noLocation', 'notAllowed', 'blocked', 'failed', 'inexact'] as const;
export type ReminderIssue = (typeof REMINDER_ISSUES)[number];

/** The conditions that prevent or delay reminders, most severe first. */
export function useReminderIssues(): ReminderIssue[] {
  const { permission, isExact, hasFailed } = useStore(useRuntime().session.reminders);
  const isEnabled = hasEnabledReminder(useSetting('reminders'));
  const hasLocation = useActiveLocation() !== null;
  const conditions: Record<ReminderIssue, boolean> = {
    noLocation: isEnabled && !hasLocation,
    notAllowed: isEnabled && permission === 'requestable',
    blocked: isEnabled && permission === 'blocked',
    // Independent of `isEnabled`: a failed rebuild can leave disabled reminders pending.
    failed: hasFailed,
    inexact: isEnabled && hasLocation && permission === 'granted' && !isExact,
  };
  return REMINDER_ISSUES.filter(issue => conditions[issue]);
}
