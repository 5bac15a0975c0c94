export const today = {
  changeLocation: '{{location}}، تغيير الموقع',
  openTimetable: '{{dates}}، فتح جدول الشهر',
  openQibla: 'القبلة',
  openSettings: 'الإعدادات',
  openDetail: 'تفاصيل {{prayer}}',
  nextPrayer: 'الصلاة التالية',
  nextPrayerTomorrow: 'الصلاة التالية · غدًا',
  prayed: 'صُلِّيت',
  countdown: {
    oneUnit: 'بعد {{duration}}',
    twoUnits: 'بعد {{hours}} و{{minutes}}',
    hours: '$t(time.hours, {"count": {{count}} })',
    minutes: '$t(time.minutes, {"count": {{count}} })',
  },
  night: { middle: 'منتصف الليل', lastThird: 'الثلث الأخير من الليل' },
  noLocation: {
    title: 'حدّد موقعك لعرض المواقيت',
    message: 'تعتمد مواقيت الصلاة على مكانك. يبقى موقعك في هذا الهاتف.',
  },
  readDua: { title: 'اقرأ دعاءً', message: 'المكتبة لا تحتاج إلى موقع' },
  travel: {
    waiting: 'تغيّرت منطقتك الزمنية. ستظهر المواقيت فور تحديد موقعك.',
    staleTitle: 'تعذّر تحديد موقعك الجديد',
    staleMessage: 'هذه مواقيت {{city}} بتوقيتها المحلي.',
    staleUnlabelled: 'هذه مواقيت آخر موقع لك بتوقيته المحلي.',
    keepTitle: 'هل تريد الإبقاء على {{city}}؟',
    keepMessage: 'تغيّرت المنطقة الزمنية لهاتفك. هذه المواقيت بتوقيت {{city}}.',
    keep: 'الإبقاء على المدينة',
    change: 'تغيير الموقع',
  },
  estimated: {
    ishaEqualsFajr: 'وقت العشاء والفجر واحد هذه الليلة',
    twilight: 'لا يكتمل الظلام هنا في هذا الوقت من السنة، فتُقدَّر المواقيت بقاعدة خطوط العرض العليا.',
    polar:
      'لا تكاد الشمس تشرق أو تغرب هنا في هذا الوقت من السنة، فتتبع المواقيت أقرب خط عرض تشرق فيه وتغرب.',
    changeRule: 'قاعدة خطوط العرض العليا',
  },
} as const;
