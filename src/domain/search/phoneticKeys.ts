/** Consonants that transliteration schemes, dialects or Urdu spelling interchange. */
function mergeConsonants(text: string): string {
  return text
    .replace(/dh|dz|d/g, 'z')
    .replace(/th|ts|sh|sy/g, 's')
    .replace(/kh|q/g, 'k')
    .replace(/gh/g, 'g')
    .replace(/[ذضظ]/g, 'ز')
    .replace(/[ثص]/g, 'س');
}

/**
 * Returns a key that the spelling variants of a normalised word share: wudhu, wuzoo and vudu;
 * ذكر and زكر. Newlines are preserved.
 */
export function getSoundKey(word: string): string {
  return mergeConsonants(word)
    .replace(/[ey]/g, 'i')
    .replace(/[ovw]/g, 'u')
    .replace(/(.)\1+/g, '$1')
    .replace(/ء|h$/gm, '');
}

/** Vowels, semivowels and separators, or the first half of a doubled letter. */
const NON_SKELETON = /[aeiouwy اويء-]+|(.)(?=[ -]?\1)/g;

/**
 * Returns the consonants of a normalised phrase, which do not depend on word boundaries, case
 * endings or the Uthmani spelling of long vowels. Newlines are preserved.
 */
export function getSkeleton(phrase: string): string {
  return mergeConsonants(phrase.replace(NON_SKELETON, ''));
}
