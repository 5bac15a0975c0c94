export const share = {
  title: 'مشاركة بطاقة',
  asImage: 'مشاركة الصورة',
  asText: 'مشاركة النص',
  failure: 'تعذّرت مشاركة الدعاء. أعد المحاولة.',
} as const;
