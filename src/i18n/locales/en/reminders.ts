export const reminders = {
  prayerChannel: 'Prayer reminders',
  adhkarChannel: 'Adhkar reminders',
  prayerNow: 'Time for {{prayer}}',
  prayerSoon: '{{prayer}} in {{duration}}',
  timeInCity: '{{time}} in {{city}}',
  time: 'At {{time}}',
  morning: { title: 'Morning adhkar', body: 'Begin the day with remembrance.' },
  evening: { title: 'Evening adhkar', body: 'Close the day with remembrance.' },
} as const;
