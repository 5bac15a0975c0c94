export const library = {
  subtitle: 'أدعية لكل يوم، مع مصادرها',
  browse: 'تصفّح المكتبة',
  duaCount_zero: 'لا أدعية',
  duaCount_one: 'دعاء واحد',
  duaCount_two: 'دعاءان',
  duaCount_few: '{{count}} أدعية',
  duaCount_many: '{{count}} دعاءً',
  duaCount_other: '{{count}} دعاء',
  programHint: 'اقرأها ذكرًا بعد ذكر، مع عدّاد',
  groups: {
    daily: 'في اليوم والليلة',
    worship: 'في العبادات',
    occasions: 'في الأحوال والمناسبات',
    general: 'في كل وقت',
  },
  search: {
    field: 'ابحث عن دعاء أو مناسبة',
    noMatch: {
      title: 'لا يوجد دعاء مطابق',
      message: 'جرّب كلمات أقل أو كتابة أخرى، أو اختر بابًا من الأبواب التالية.',
    },
  },
  notFound: {
    title: 'غير موجود في المكتبة',
    message: 'ابحث عنه، أو اختر بابًا من أبوابها.',
  },
  saved: {
    title: 'المحفوظات',
    toggle: 'حفظ: {{title}}',
    removed: 'أُزيل من المحفوظات',
    empty: {
      title: 'احفظ دعاءً لتجده هنا.',
      message: 'اضغط علامة الحفظ في أعلى أي دعاء.',
    },
    unreadable: {
      title: 'تعذّر فتح أدعيتك المحفوظة',
      message: 'لم يُستبدل منها شيء.',
    },
  },
} as const;
