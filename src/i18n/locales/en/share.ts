export const share = {
  title: 'Share card',
  asImage: 'Share image',
  asText: 'Share text',
  failure: 'The dua could not be shared. Try again.',
} as const;
