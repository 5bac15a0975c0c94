import type { Vocabulary } from './createVocabulary';
import { getLexicon } from './getLexicon';

const MAX_PART_COUNT = 3;
/** A shorter part must be a stop word or a modifier. */
const MIN_CONTENT_PART_LENGTH = 3;
const MIN_PART_LENGTH = 2;

function isPart(part: string, vocabulary: Vocabulary): boolean {
  const { stopWords, modifiers } = getLexicon();
  return (
    stopWords.has(part) ||
    modifiers.has(part) ||
    (part.length >= MIN_CONTENT_PART_LENGTH && vocabulary.words.has(part))
  );
}

function splitParts(text: string, maxCount: number, vocabulary: Vocabulary): string[] | undefined {
  if (isPart(text, vocabulary)) {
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
 * undefined unless a part is long enough not to be a coincidence.
 */
export function splitCompound(word: string, vocabulary: Vocabulary): string[] | undefined {
  const { stopWords } = getLexicon();
  const parts = splitParts(word, MAX_PART_COUNT, vocabulary)?.filter(part => !stopWords.has(part));
  return parts?.some(part => part.length > MIN_CONTENT_PART_LENGTH) ? parts : undefined;
}
