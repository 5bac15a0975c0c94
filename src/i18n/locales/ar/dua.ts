export const dua = {
  save: 'إضافة إلى المحفوظات',
  citedCount_zero: '{{count}} مرة',
  citedCount_one: 'مرة واحدة',
  citedCount_two: 'مرتان',
  citedCount_few: '{{count}} مرات',
  citedCount_many: '{{count}} مرة',
  citedCount_other: '{{count}} مرة',
  note: {
    title: 'عن هذا المصدر',
    review:
      'طوبق نص الدعاء وعزوه آليًا على المصدر. أما ما سواهما فكتبه نموذج ذكاء اصطناعي ولم يراجعه أحد من أهل العلم.',
  },
  options: {
    title: 'خيارات القراءة',
    textSize: 'حجم النص',
    sampleLetter: 'ع',
    sizes: { small: 'صغير', medium: 'متوسط', large: 'كبير', largest: 'الأكبر' },
    translit: 'النطق بالحروف اللاتينية',
    translation: 'الترجمة الإنجليزية',
  },
} as const;
