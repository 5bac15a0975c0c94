import type { TextSize } from '../domain/preferences';

export const fonts = {
  regular: 'Tajawal-Regular',
  medium: 'Tajawal-Medium',
  bold: 'Tajawal-Bold',
  scripture: 'Amiri-Regular',
} as const;

export const textVariants = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 42 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 28 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 24 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** Tajawal's glyphs sit high in their line; this fraction of the font size centres them. */
export const TAJAWAL_OFFSET_EM = 0.13;

export interface TextScales {
  interfaceScale: number;
  readingScale: number;
}

const APP_SCALES: Record<TextSize, TextScales> = {
  small: { interfaceScale: 1, readingScale: 0.87 },
  medium: { interfaceScale: 1, readingScale: 1 },
  large: { interfaceScale: 1.12, readingScale: 1.2 },
  largest: { interfaceScale: 1.3, readingScale: 1.45 },
};
const MAX_INTERFACE_SCALE = 1.5;
const MAX_READING_SCALE = 2.2;

/** Combines the app's text size with the system font scale. */
export function getTextScales(textSize: TextSize, systemFontScale: number): TextScales {
  const { interfaceScale, readingScale } = APP_SCALES[textSize];
  return {
    interfaceScale: Math.min(interfaceScale * systemFontScale, MAX_INTERFACE_SCALE),
    readingScale: Math.min(readingScale * systemFontScale, MAX_READING_SCALE),
  };
}

/** An upper bound on the advance of any word of the library in Amiri, in ems. */
const WIDEST_WORD_EM = 5;
/** The most that screen padding, card padding and borders take from a line of dua text. */
export const ARABIC_LINE_INSET = 72;

/** The scaled size, reduced if needed so that no word is wider than its line. */
export function getArabicFontSize(baseSize: number, scale: number, windowWidth: number): number {
  return Math.min(baseSize * scale, (windowWidth - ARABIC_LINE_INSET) / WIDEST_WORD_EM);
}
