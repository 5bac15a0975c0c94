export const dua = {
  save: 'Save',
  citedCount_one: 'Say once',
  citedCount_other: 'Say {{count}} times',
  note: {
    title: 'About this source',
    review:
      'The Arabic and its citation are machine-checked. The other text is written by an AI model and not reviewed by a scholar.',
  },
  options: {
    title: 'Reading options',
    textSize: 'Text size',
    sampleLetter: 'A',
    sizes: { small: 'Small', medium: 'Medium', large: 'Large', largest: 'Largest' },
    translit: 'Transliteration',
    translation: 'Translation',
  },
} as const;
