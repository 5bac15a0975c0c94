import type { TFunction } from 'i18next';

export function formatReminderOffset(t: TFunction, offsetMin: number): string {
  return offsetMin === 0
    ? t('settings.prayerReminders.atTime')
    : t('settings.prayerReminders.before', { count: offsetMin });
}
