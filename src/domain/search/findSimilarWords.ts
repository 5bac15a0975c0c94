import type { Vocabulary, VocabularyEntry } from './createVocabulary';
import { isOneEditApart } from './isOneEditApart';
import { keepMaximum } from './keepMaximum';
import { listInflections } from './listInflections';
import { listStems } from './listStems';
import { isLatin } from './normalizeText';
import { getSoundKey } from './phoneticKeys';

/** Similarity, from 0 to 1, of each kind of match. */
export const SIMILARITY = {
  exact: 1,
  inflection: 0.9,
  spelling: 0.85,
  prefix: 0.8,
  typo: 0.75,
  distantTypo: 0.6,
  /** A spelling variant or completion of a word that is itself in the vocabulary. */
  alternative: 0.4,
};

const MIN_SOUND_KEY_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
/** A shorter word may only have a letter omitted or two transposed. */
const MIN_SUBSTITUTION_LENGTH = 5;
const MIN_DISTANT_TYPO_LENGTH = 7;
/** Repeated letters shorten a sound key, and a shorter key is one edit from many words. */
const MIN_DISTANT_SOUND_KEY_LENGTH = 6;
const MAX_SUFFIX_LENGTH = 3;
/** Bounds the cost of a word that has many corrections. */
const MAX_INFLECTED_WORD_COUNT = 2;

const LETTERS = Array.from('abcdefghijklmnopqrstuvwxyzابتثجحخدذرزسشصضطظعغفقكلمنهوي');

function sortLetters(word: string): string {
  return Array.from(word).sort().join('');
}

function isTypo(typedWord: string, word: string): boolean {
  return (
    isOneEditApart(typedWord, word) &&
    (typedWord.length >= MIN_SUBSTITUTION_LENGTH ||
      word.length > typedWord.length ||
      sortLetters(word) === sortLetters(typedWord))
  );
}

function listFirstLetterEdits(word: string): string[] {
  const tail = word.slice(1);
  const transposition = tail.charAt(0) + word.charAt(0) + tail.slice(1);
  return [tail, transposition, ...LETTERS.flatMap(letter => [letter + tail, letter + word])];
}

/** Lists the words of `vocabulary` that start with `word`, or with the Arabic article and `word`. */
export function findCompletions(word: string, vocabulary: Vocabulary): string[] {
  return (isLatin(word) ? [word] : [word, `ال${word}`]).flatMap(prefix =>
    vocabulary
      .getEntries(prefix)
      .filter(entry => entry.word.startsWith(prefix))
      .map(entry => entry.word),
  );
}

function findTypos(word: string, entries: VocabularyEntry[], vocabulary: Vocabulary): string[] {
  return [
    ...entries
      .filter(entry => Math.abs(entry.word.length - word.length) <= 1)
      .map(entry => entry.word),
    ...listFirstLetterEdits(word).filter(edit => vocabulary.words.has(edit)),
  ].filter(candidate => isTypo(word, candidate));
}

/**
 * Finds a typo combined with a spelling variant or an unfinished word, and a derived word such as
 * "miscarriage" for "miscarried".
 */
function findDistantTypos(word: string, soundKey: string, entries: VocabularyEntry[]): string[] {
  const stem = word.slice(
    0,
    Math.max(MIN_DISTANT_TYPO_LENGTH - 1, word.length - MAX_SUFFIX_LENGTH),
  );
  return entries
    .filter(
      entry =>
        entry.word.startsWith(stem) ||
        (soundKey.length >= MIN_DISTANT_SOUND_KEY_LENGTH &&
          isOneEditApart(soundKey, entry.soundKey)) ||
        isOneEditApart(word, entry.word.slice(0, word.length)),
    )
    .map(entry => entry.word);
}

/**
 * Maps the words of `vocabulary` that normalised `word` may stand for to their similarity.
 * `isPartial` allows completions of a word that is in the vocabulary or has only two letters.
 */
export function findSimilarWords(
  word: string,
  vocabulary: Vocabulary,
  isPartial: boolean,
): Map<string, number> {
  const similarities = new Map<string, number>();
  function addWords(words: string[], similarity: number): void {
    words.forEach(match => keepMaximum(similarities, match, similarity));
  }

  function addWithInflections(words: string[], similarity: number): void {
    addWords(words, similarity);
    const forms = words.slice(0, MAX_INFLECTED_WORD_COUNT).flatMap(listInflections);
    addWords(
      forms.filter(form => vocabulary.words.has(form)),
      similarity * SIMILARITY.inflection,
    );
  }

  const isExact = vocabulary.words.has(word);
  addWords(isExact ? [word] : [], SIMILARITY.exact);
  if (/^\d+$/.test(word)) {
    return similarities;
  }
  addWords(
    listInflections(word).filter(form => vocabulary.words.has(form)),
    SIMILARITY.inflection,
  );

  const isKnown = similarities.size > 0;
  const soundKey = getSoundKey(word);
  const entries = vocabulary.getEntries(word);
  if (soundKey.length >= MIN_SOUND_KEY_LENGTH) {
    const spellings = entries.filter(entry => entry.soundKey === soundKey).map(entry => entry.word);
    if (isExact) {
      addWords(spellings, SIMILARITY.alternative);
    } else {
      addWithInflections(spellings, SIMILARITY.spelling);
    }
  }
  if (isPartial || (!isKnown && word.length >= MIN_TYPO_LENGTH)) {
    addWords(
      findCompletions(word, vocabulary),
      isExact ? SIMILARITY.alternative : SIMILARITY.prefix,
    );
  }
  if (!isExact && word.length >= MIN_TYPO_LENGTH) {
    const similarity = similarities.size > 0 ? SIMILARITY.distantTypo : SIMILARITY.typo;
    addWithInflections(findTypos(word, entries, vocabulary), similarity);
  }
  if (similarities.size === 0) {
    addWords(
      listStems(word).filter(stem => vocabulary.words.has(stem)),
      SIMILARITY.typo,
    );
  }
  if (similarities.size === 0 && word.length >= MIN_DISTANT_TYPO_LENGTH) {
    addWords(findDistantTypos(word, soundKey, entries), SIMILARITY.distantTypo);
  }
  return similarities;
}
