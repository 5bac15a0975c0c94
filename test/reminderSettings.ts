import type { ReminderSettings } from '../src/domain/reminders/types';

export const allPrayerReminders: ReminderSettings = {
  prayers: { fajr: true, dhuhr: true, asr: true, maghrib: true, isha: true },
  offsetMin: 0,
  morningAdhkar: null,
  eveningAdhkar: null,
};

export const allReminders: ReminderSettings = {
  ...allPrayerReminders,
  morningAdhkar: '07:00',
  eveningAdhkar: '17:30',
};
