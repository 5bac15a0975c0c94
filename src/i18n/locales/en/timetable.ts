export const timetable = {
  title: 'Timetable',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  currentMonth: 'This month',
  today: 'Today',
  estimatedTime: '{{time}} (estimated)',
  legend: '{{mark}} Estimated time',
  noLocation: {
    title: 'The timetable needs your location',
    message: 'Set it to see a whole month of prayer times. It stays on this phone.',
  },
  notes: {
    asr: 'Asr time: {{asr}}.',
    corrections: 'Your corrections are included.',
    hijri: 'Hijri dates follow the Umm al-Qura calendar, and may differ from the local sighting.',
    hijriAdjusted: 'Hijri dates follow the Umm al-Qura calendar, with your adjustment.',
    estimated:
      'Where the sun gives no clear sign for a time, a high-latitude rule sets it and it is marked as estimated.',
  },
} as const;
