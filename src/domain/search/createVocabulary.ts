import { appendToList } from './appendToList';
import { mapLines } from './mapLines';
import { getSoundKey } from './phoneticKeys';

export interface VocabularyEntry {
  word: string;
  soundKey: string;
}

export interface Vocabulary {
  words: ReadonlySet<string>;
  /** Keyed by the first letter of `soundKey`. */
  entriesByInitial: ReadonlyMap<string, VocabularyEntry[]>;
}

/** Prepares normalised `words` for `findSimilarWords`. */
export function createVocabulary(words: ReadonlySet<string>): Vocabulary {
  const wordList = [...words];
  const soundKeys = mapLines(wordList, getSoundKey);
  const entriesByInitial = new Map<string, VocabularyEntry[]>();
  wordList.forEach((word, index) => {
    const soundKey = soundKeys[index] ?? '';
    appendToList(entriesByInitial, soundKey.charAt(0), { word, soundKey });
  });
  return { words, entriesByInitial };
}
