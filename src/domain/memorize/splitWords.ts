export const AYAH_MARKER = '۝';

export interface Word {
  text: string;
  /** `AYAH_MARKER` follows the word. The marker itself is not a word. */
  endsAyah: boolean;
  /** A line break follows the word. */
  endsPassage: boolean;
}

export function splitWords(text: string): Word[] {
  return Array.from(text.matchAll(/([^\s۝]+)([\s۝]*)/g), ([, word = '', separator = '']) => ({
    text: word,
    endsAyah: separator.includes(AYAH_MARKER),
    endsPassage: separator.includes('\n'),
  }));
}
