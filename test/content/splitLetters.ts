export const FATHATAN = '\u064B';
export const DAMMATAN = '\u064C';
export const KASRATAN = '\u064D';
export const FATHA = '\u064E';
export const DAMMA = '\u064F';
export const KASRA = '\u0650';
export const SUKUN = '\u0652';

export interface MarkedLetter {
  base: string;
  /** Every short vowel, tanwin or sukun on the letter. */
  vowel: string;
  hasShadda: boolean;
}

export interface MarkedWord {
  text: string;
  /** `text` without marks. */
  plain: string;
  letters: MarkedLetter[];
}

/** Splits `arabic` into words and their letters, exactly as written. */
export function splitLetters(arabic: string): MarkedWord[] {
  return (arabic.match(/[\p{L}\p{M}]+/gu) ?? []).map(text => ({
    text,
    plain: text.replace(/\p{M}/gu, ''),
    letters: (text.match(/\p{L}\p{M}*/gu) ?? []).map(cluster => ({
      base: cluster.charAt(0),
      vowel: cluster.replace(/[^\u064B-\u0650\u0652]/g, ''),
      hasShadda: cluster.includes('\u0651'),
    })),
  }));
}
