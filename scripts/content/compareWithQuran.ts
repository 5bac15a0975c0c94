import type { Occurrence, ParsedArabic } from './types';

/** Returns one fault for each word of `passage` whose letters, marks or ayah are not Tanzil's. */
export function compareWithQuran(passage: ParsedArabic, occurrence: Occurrence): string[] {
  const { ref } = occurrence.record;
  const expectedWords = [...new Set(occurrence.letters.map(letter => letter.word))];
  const omittedPrefix = new RegExp(
    `^(?:\\p{L}\\p{M}*){${occurrence.letters[0]?.indexInWord}}`,
    'u',
  );
  return passage.words.flatMap((actual, index) => {
    const expected = expectedWords[index];
    const expectedText = index === 0 ? expected?.text.replace(omittedPrefix, '') : expected?.text;
    if (actual.text !== expectedText) {
      return `"${actual.text}" differs from Tanzil's text; ${ref} has "${expectedText ?? ''}"`;
    }
    const startsAyah = actual.ayahIndex !== (passage.words[index - 1]?.ayahIndex ?? 0);
    const expectsAyahSign =
      index > 0 && expected?.ayahIndex !== expectedWords[index - 1]?.ayahIndex;
    return startsAyah === expectsAyahSign
      ? []
      : `۝ is ${expectsAyahSign ? 'missing' : 'misplaced'} before "${actual.text}" in ${ref}`;
  });
}
