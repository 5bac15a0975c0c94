import { memoize } from '../../content/memoize';
import { appendToList } from './appendToList';
import { mapLines } from './mapLines';
import { normalizeText, splitWords } from './normalizeText';

/** General vocabulary, normalised. */
export interface Lexicon {
  /** Words that are neither indexed nor searched for: "dua", "for", "ki". */
  stopWords: ReadonlySet<string>;
  /** Words that refine a match but are not one by themselves: "before", "my", "prayer". */
  modifiers: ReadonlySet<string>;
  /** Maps a word to the words of the library that it means. */
  synonyms: ReadonlyMap<string, string[]>;
}

interface WordLists {
  stopWords: string[];
  modifiers: string[];
}

function parseWords(lines: string[]): Set<string> {
  return new Set(splitWords(normalizeText(lines.join(' '))));
}

/** A key of `table` lists words of the library; its value lists the words that mean them. */
function parseSynonyms(table: Record<string, string>): Map<string, string[]> {
  const targetLines = mapLines(Object.keys(table), normalizeText);
  const synonyms = new Map<string, string[]>();
  mapLines(Object.values(table), normalizeText).forEach((line, index) => {
    const targets = splitWords(targetLines[index] ?? '');
    for (const word of splitWords(line)) {
      targets.forEach(target => appendToList(synonyms, word, target));
    }
  });
  return synonyms;
}

export const getLexicon = memoize((): Lexicon => {
  const wordLists: WordLists = require('./wordLists.json');
  return {
    stopWords: parseWords(wordLists.stopWords),
    modifiers: parseWords(wordLists.modifiers),
    synonyms: parseSynonyms(require('./synonyms.json')),
  };
});
