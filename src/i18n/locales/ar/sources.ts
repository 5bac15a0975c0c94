export const sources = {
  collections: {
    quran: 'القرآن الكريم',
    bukhari: 'صحيح البخاري',
    muslim: 'صحيح مسلم',
    abudawud: 'سنن أبي داود',
    tirmidhi: 'جامع الترمذي',
    nasai: 'سنن النسائي',
    ibnmajah: 'سنن ابن ماجه',
    adab: 'الأدب المفرد',
    ahmad: 'مسند أحمد',
    darimi: 'سنن الدارمي',
    hakim: 'مستدرك الحاكم',
    'nasai-amal': 'عمل اليوم والليلة للنسائي',
    ibnsunni: 'عمل اليوم والليلة لابن السني',
  },
  grades: { sahih: 'صحيح', hasan: 'حسن', daif: 'ضعيف', quranic: 'قرآني' },
} as const;
