/** Each row is a replacement and the lower-case letters, left whole by NFKD, that fold to it. */
const LETTER_GROUPS: [string, string][] = [
  ['ae', 'æ'],
  ['a', 'əǝ'],
  ['d', 'đðɗ'],
  ['h', 'ħ'],
  ['i', 'ı'],
  ['l', 'ł'],
  ['n', 'ŋ'],
  ['o', 'ø'],
  ['oe', 'œ'],
  ['ss', 'ß'],
  ['th', 'þ'],
  ['ا', 'ٱٲٳ'],
  ['ك', 'کڪ'],
  ['ه', 'ةۃہھە'],
  ['ي', 'ىیےېۍ'],
  ['ن', 'ں'],
  ...Array.from({ length: 10 }, (_, digit): [string, string] => [
    String(digit),
    // Arabic-Indic and Extended Arabic-Indic digits.
    String.fromCharCode(0x660 + digit, 0x6f0 + digit),
  ]),
];

const REPLACEMENTS = new Map(
  LETTER_GROUPS.flatMap(([replacement, letters]) =>
    Array.from(letters, letter => [letter, replacement] as const),
  ),
);
const FOLDED_LETTER_PATTERN = new RegExp(`[${[...REPLACEMENTS.keys()].join('')}]`, 'g');

/** Combining marks, invisible formatting characters, tatweel, and the Qur'anic small waw and yeh. */
const IGNORED_PATTERN = /[\p{M}\p{Cf}\u0640\u06e5\u06e6]/gu;

/**
 * Reduces text to what any keyboard can type: lower case, no accents or Arabic marks, and one form
 * of each Arabic, Persian or Urdu letter. A hamza on a carrier is dropped (أ → ا, ؤ → و, ئ → ي).
 * Spaces, punctuation and the free-standing hamza are kept.
 */
export function foldLetters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_PATTERN, '')
    .replace(FOLDED_LETTER_PATTERN, letter => REPLACEMENTS.get(letter) ?? letter);
}
