import { getI18n } from '../i18n/getI18n';
import { getLanguage } from './getLanguage';
import type { Runtime } from './getRuntime';
import { requestNotificationPermission } from './requestNotificationPermission';

export type TestReminderResult = 'sent' | 'refused' | 'failed';

/** Displays a notification on the prayer channel now, prompting if needed. Never rejects. */
export async function sendTestReminder(runtime: Runtime): Promise<TestReminderResult> {
  const { reminderScheduler } = runtime.services;
  const { t } = getI18n(getLanguage(runtime));
  await requestNotificationPermission(runtime);
  try {
    if ((await reminderScheduler.permissionState()) !== 'granted') {
      return 'refused';
    }
    await reminderScheduler.display({
      id: 'test',
      title: t('settings.testReminder.notification.title'),
      body: t('settings.testReminder.notification.body'),
      channel: { id: 'prayer', name: t('reminders.prayerChannel') },
      link: 'Settings',
    });
    return 'sent';
  } catch {
    return 'failed';
  }
}
