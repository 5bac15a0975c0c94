export const dua = {
  options: {
    title: 'Reading options',
    textSize: 'Text size',
    sampleLetter: 'A',
    sizes: { small: 'Small', medium: 'Medium', large: 'Large', largest: 'Largest' },
    translit: 'Transliteration',
    translation: 'Translation',
  },
} as const;
