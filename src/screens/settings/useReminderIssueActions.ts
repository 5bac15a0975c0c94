import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { NoteAction } from '../../components/ui/Note';
import type { ReminderIssue } from '../../hooks/useReminderIssues';
import { useRuntime } from '../../hooks/useRuntime';
import { requestNotificationPermission } from '../../tasks/requestNotificationPermission';
import { rescheduleReminders } from '../../tasks/rescheduleReminders';

/** The action that resolves each issue. */
export function useReminderIssueActions(): Record<ReminderIssue, NoteAction> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { reminderScheduler } = runtime.services;
  return {
    noLocation: {
      label: t('settings.setLocation'),
      onPress: () => navigation.navigate('LocationOptions', { target: 'current' }),
    },
    notAllowed: {
      label: t('settings.allowNotifications'),
      onPress: () => requestNotificationPermission(runtime),
    },
    blocked: {
      label: t('common.openSettings'),
      onPress: () => reminderScheduler.openNotificationSettings(),
    },
    failed: { label: t('common.tryAgain'), onPress: () => rescheduleReminders(runtime) },
    inexact: {
      label: t('settings.allowExactAlarms'),
      onPress: () => reminderScheduler.openExactAlarmSettings(),
    },
  };
}
