export const reminders = {
  prayerChannel: 'تذكيرات الصلاة',
  adhkarChannel: 'تذكيرات الأذكار',
  prayerNow: 'حان وقت {{prayer}}',
  prayerSoon: '{{prayer}} بعد {{duration}}',
  timeInCity: 'الساعة {{time}} في {{city}}',
  time: 'الساعة {{time}}',
  morning: { title: 'أذكار الصباح', body: 'ابدأ يومك بذكر الله.' },
  evening: { title: 'أذكار المساء', body: 'اختم يومك بذكر الله.' },
} as const;
