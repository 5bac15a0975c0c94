import { foldLetters } from '../text/foldLetters';

const VOWEL_MARKS = /[\u064b-\u0652]+/g;
/** Characters that normalisation may change, and the space that follows them. */
const UNNORMALIZED_RUN = /[^a-z0-9 \n\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a-]+ ?/g;
const APOSTROPHES = /['‘’`ʻʼʾʿ]/g;
const SEPARATORS = /[^a-z0-9\u0621-\u064a\u0671-\u06d3-]+/g;

function normalizeRun(run: string): string {
  return foldLetters(run).replace(APOSTROPHES, '').replace(SEPARATORS, ' ');
}

/**
 * Folds letters, removes apostrophes, and replaces all punctuation but the hyphen with a space.
 * The library repeats a few hundred distinct runs, so each is folded only once.
 */
export function normalizeText(text: string): string {
  const replacements = new Map<string, string>();
  return text
    .replace(VOWEL_MARKS, '')
    .toLowerCase()
    .replace(UNNORMALIZED_RUN, run => {
      let replacement = replacements.get(run);
      if (replacement === undefined) {
        replacement = normalizeRun(run);
        replacements.set(run, replacement);
      }
      return replacement;
    });
}

/** Splits normalised single-line text at spaces and hyphens. */
export function splitWords(normalizedText: string): string[] {
  const words = normalizedText.replaceAll('-', ' ').trim().split(' ');
  return words.includes('') ? words.filter(Boolean) : words;
}

/** Returns the form of normalised text that the substring match compares. */
export function removeHyphens(normalizedText: string): string {
  return normalizedText.replaceAll('-', '');
}

/** Tests whether normalised text starts with a Latin letter or a digit, not an Arabic letter. */
export function isLatin(normalizedText: string): boolean {
  return /^[a-z0-9]/.test(normalizedText);
}
