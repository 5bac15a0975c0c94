export const dua = {
  options: {
    title: 'خيارات القراءة',
    textSize: 'حجم النص',
    sampleLetter: 'ع',
    sizes: { small: 'صغير', medium: 'متوسط', large: 'كبير', largest: 'الأكبر' },
    translit: 'النطق بالحروف اللاتينية',
    translation: 'الترجمة الإنجليزية',
  },
} as const;
