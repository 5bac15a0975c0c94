/** The Arabic, Persian and Urdu letters that remain after `toCityKey`. */
const ARABIC_ALPHABET = 'ابتثجحخدذرزسشصضطظعغفقكلمنهويپچژگٹڈڑڤ';
const FIRST_CHARACTER_CODE = 'A'.charCodeAt(0);

/**
 * Maps each Arabic letter of `key` to one ASCII character, because Hermes stores any other string
 * as UTF-16. Returns null if `key` has a character outside `ARABIC_ALPHABET`.
 */
export function encodeArabicKey(key: string): string | null {
  const indexes = Array.from(key, letter => ARABIC_ALPHABET.indexOf(letter));
  return indexes.includes(-1)
    ? null
    : String.fromCharCode(...indexes.map(index => FIRST_CHARACTER_CODE + index));
}
