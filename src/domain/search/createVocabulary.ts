import { appendToList } from './appendToList';
import { mapLines } from './mapLines';
import { getSoundKey } from './phoneticKeys';

export interface VocabularyEntry {
  word: string;
  soundKey: string;
}

export interface Vocabulary {
  words: ReadonlySet<string>;
  /** Lists the words whose first letter can sound like that of `word`. */
  getEntries: (word: string) => VocabularyEntry[];
}

/** First letters that `getSoundKey` can merge. "t" is with "s" because of "th". */
const INITIAL_GROUPS = ['dz', 'st', 'kq', 'eiy', 'ouvw', 'ذزضظ', 'ثسص', 'اء'];

/** Prepares normalised `words` for `findSimilarWords`. Sound keys are derived on first use. */
export function createVocabulary(words: ReadonlySet<string>): Vocabulary {
  const wordsByInitial = new Map<string, string[]>();
  words.forEach(word => appendToList(wordsByInitial, word.charAt(0), word));
  const entriesByGroup = new Map<string, VocabularyEntry[]>();

  function createEntries(group: string): VocabularyEntry[] {
    const groupWords = Array.from(group).flatMap(initial => wordsByInitial.get(initial) ?? []);
    const soundKeys = mapLines(groupWords, getSoundKey);
    return groupWords.map((word, index) => ({ word, soundKey: soundKeys[index] ?? '' }));
  }

  function getEntries(word: string): VocabularyEntry[] {
    const initial = word.charAt(0);
    const group = INITIAL_GROUPS.find(letters => letters.includes(initial)) ?? initial;
    const entries = entriesByGroup.get(group) ?? createEntries(group);
    entriesByGroup.set(group, entries);
    return entries;
  }

  return { words, getEntries };
}
