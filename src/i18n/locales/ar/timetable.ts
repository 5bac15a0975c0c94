export const timetable = {
  title: 'جدول المواقيت',
  previousMonth: 'الشهر السابق',
  nextMonth: 'الشهر التالي',
  currentMonth: 'الشهر الحالي',
  today: 'اليوم',
  estimatedTime: '{{time}} (تقديري)',
  legend: '{{mark}} وقت تقديري',
  notes: {
    asr: 'وقت العصر: {{asr}}.',
    corrections: 'تشمل المواقيت تعديلاتك.',
    hijri: 'التواريخ الهجرية بحسب تقويم أم القرى، وقد تخالف رؤية الهلال في بلدك.',
    hijriAdjusted: 'التواريخ الهجرية بحسب تقويم أم القرى، مع تعديلك.',
    estimated: 'إذا لم تظهر علامة الوقت بوضوح حُسب بقاعدة خطوط العرض العليا، وأُشير إلى أنه تقديري.',
  },
} as const;
