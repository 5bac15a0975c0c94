import { createWordPattern, STOP } from './createWordPattern';
import { splitLetters } from './splitLetters';

const EXCERPT_LENGTH = 20;

function normaliseTranslit(translit: string): string {
  return `${translit}${STOP}`
    .toLowerCase()
    .replace(/[ -]/g, '')
    .replace(/[,.;:!?\n۝]+/g, STOP);
}

/**
 * Reads `arabic` word by word and describes the first word whose consonants, doubling or vowels
 * `translit` does not follow. A pause form is accepted only before punctuation.
 */
export function findTranslitMismatch(arabic: string, translit: string): string | undefined {
  const text = normaliseTranslit(translit);
  const words = splitLetters(arabic);
  let pattern = '^';
  let matchedLength = 0;
  for (const [index, word] of words.entries()) {
    const precedesWasl = words[index + 1]?.plain.startsWith('ا') ?? false;
    pattern += `${createWordPattern(word, precedesWasl)}\\.?`;
    const match = new RegExp(index === words.length - 1 ? `${pattern}$` : pattern).exec(text);
    if (!match) {
      return `"${word.text}" is not "${text.slice(matchedLength, matchedLength + EXCERPT_LENGTH)}"`;
    }
    matchedLength = match[0].length;
  }
  return undefined;
}
