import type { Vocabulary } from './createVocabulary';
import { getLexicon } from './getLexicon';
import { getSoundKey } from './phoneticKeys';

const MAX_PART_COUNT = 3;
/** A shorter part must be a stop word or a modifier. */
const MIN_CONTENT_PART_LENGTH = 3;
const MIN_PART_LENGTH = 2;
const MIN_VARIANT_KEY_LENGTH = 5;

function isPart(part: string, vocabulary: Vocabulary): boolean {
  const { stopWords, modifiers } = getLexicon();
  return (
    stopWords.has(part) ||
    modifiers.has(part) ||
    (part.length >= MIN_CONTENT_PART_LENGTH && vocabulary.words.has(part))
  );
}

function isSpellingVariant(part: string, vocabulary: Vocabulary): boolean {
  const soundKey = getSoundKey(part);
  return (
    soundKey.length >= MIN_VARIANT_KEY_LENGTH &&
    vocabulary.getEntries(part).some(entry => entry.soundKey === soundKey)
  );
}

/** Only the last part may be a spelling variant: "ayatulkursee". */
function splitParts(text: string, maxCount: number, vocabulary: Vocabulary): string[] | undefined {
  if (isPart(text, vocabulary) || isSpellingVariant(text, vocabulary)) {
    return [text];
  }
  for (let end = text.length - MIN_PART_LENGTH; maxCount > 1 && end >= MIN_PART_LENGTH; end--) {
    const head = text.slice(0, end);
    const tail = isPart(head, vocabulary) && splitParts(text.slice(end), maxCount - 1, vocabulary);
    if (tail) {
      return [head, ...tail];
    }
  }
  return undefined;
}

/**
 * Splits words typed without spaces and drops the stop words: "duaforrain" gives ["rain"]. Returns
 * undefined for a likely coincidence: no long part, or several parts of `MIN_PART_LENGTH`.
 */
export function splitCompound(word: string, vocabulary: Vocabulary): string[] | undefined {
  const { stopWords } = getLexicon();
  const parts = splitParts(word, MAX_PART_COUNT, vocabulary) ?? [];
  const contentParts = parts.filter(part => !stopWords.has(part));
  const isPlausible =
    contentParts.some(part => part.length > MIN_CONTENT_PART_LENGTH) &&
    parts.filter(part => part.length === MIN_PART_LENGTH).length <= 1;
  return isPlausible ? contentParts : undefined;
}
