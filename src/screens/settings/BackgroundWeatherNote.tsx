import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Note, type NoteAction } from '../../components/ui/Note';
import { useRecord } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { useSetting, useUpdateSettings } from '../../hooks/useSetting';
import { useReminderIssueActions } from './useReminderIssueActions';

interface Requirement {
  isMet: boolean;
  name: string;
  action: NoteAction;
}

/** Lists the unmet requirements of background weather, with the action for the first one. */
export function BackgroundWeatherNote(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateSettings = useUpdateSettings();
  const issueActions = useReminderIssueActions();
  const permission = useStore(useRuntime().session.reminders, status => status.permission);
  const areMomentsOn = useSetting('weatherMoments');
  const hasHome = useRecord('homeLocation', location => location !== null);
  const requirements: Requirement[] = [
    {
      isMet: areMomentsOn,
      name: t('settings.weather.needs.moments'),
      action: {
        label: t('settings.weather.turnOnMoments'),
        onPress: () => updateSettings({ weatherMoments: true }),
      },
    },
    {
      isMet: permission === null || permission === 'granted',
      name: t('settings.weather.needs.notifications'),
      action: permission === 'blocked' ? issueActions.blocked : issueActions.notAllowed,
    },
    {
      isMet: hasHome,
      name: t('settings.weather.needs.home'),
      action: {
        label: t('settings.weather.setHome'),
        onPress: () => navigation.navigate('LocationOptions', { target: 'home' }),
      },
    },
  ];
  const unmet = requirements.filter(({ isMet }) => !isMet);
  return unmet[0] ? (
    <Note
      title={t('settings.weather.needs.title')}
      message={unmet.map(({ name }) => `• ${name}`).join('\n')}
      actions={[unmet[0].action]}
    />
  ) : null;
}
