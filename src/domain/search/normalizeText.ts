import { foldLetters } from '../text/foldLetters';

/** `foldLetters` removes these too, but takes twice as long on fully vocalised text. */
const VOWEL_MARKS = /[\u064b-\u0652]+/g;
const APOSTROPHES = /['‘’`ʻʼʾʿ]/g;
const SEPARATORS = /[^a-z0-9\u0621-\u064a\u0671-\u06d3 \n-]+ ?/g;

/** Folds letters, removes apostrophes, and replaces all punctuation but the hyphen with a space. */
export function normalizeText(text: string): string {
  return foldLetters(text.replace(VOWEL_MARKS, ''))
    .replace(APOSTROPHES, '')
    .replace(SEPARATORS, ' ');
}

/** Splits normalised single-line text at spaces and hyphens. */
export function splitWords(normalizedText: string): string[] {
  return normalizedText.replaceAll('-', ' ').split(' ').filter(Boolean);
}

/** Returns the form of normalised text that the substring match compares. */
export function removeHyphens(normalizedText: string): string {
  return normalizedText.replaceAll('-', '');
}
