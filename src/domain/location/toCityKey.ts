import { foldLetters } from '../text/foldLetters';

/** Everything but letters and digits, and also modifier letters (ʻ, ʿ) and the free hamza. */
const IGNORED_PATTERN = /[^\p{Ll}\p{Lo}\d]|ء/gu;
const ARABIC_ARTICLE_PATTERN = /^ال(?=.)/;
const ARABIC_LETTER_PATTERN = /[\u0621-\u06ff]/;

/** The form in which names and queries are compared. Changing it needs `generate:cities`. */
export function toCityKey(text: string): string {
  return foldLetters(text).replace(IGNORED_PATTERN, '').replace(ARABIC_ARTICLE_PATTERN, '');
}

export function isArabicKey(key: string): boolean {
  return ARABIC_LETTER_PATTERN.test(key);
}
