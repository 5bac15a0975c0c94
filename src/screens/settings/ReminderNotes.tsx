import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/ui/Icon';
import { Note } from '../../components/ui/Note';
import { useReminderIssues, type ReminderIssue } from '../../hooks/useReminderIssues';
import { useReminderIssueActions } from './useReminderIssueActions';

const ICONS: Record<ReminderIssue, IconName> = {
  noLocation: 'map-marker-alert-outline',
  notAllowed: 'bell-alert-outline',
  blocked: 'bell-off-outline',
  failed: 'alert-circle-outline',
  inexact: 'clock-alert-outline',
};

export function ReminderNotes(): ReactElement[] {
  const { t } = useTranslation();
  const actions = useReminderIssueActions();
  return useReminderIssues().map(issue => (
    <Note
      key={issue}
      icon={ICONS[issue]}
      tone={issue === 'failed' ? 'danger' : 'gold'}
      title={t(`settings.reminderIssues.${issue}.title`)}
      message={t(`settings.reminderIssues.${issue}.message`)}
      actions={[actions[issue]]}
    />
  ));
}
