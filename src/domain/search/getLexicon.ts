import { memoize } from '../../content/memoize';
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
  /** In the order of the Qur'an, without the article. */
  surahNames: string[];
  /** Synonyms and names of sources. They are correct even if no dua has them, so never typos. */
  knownWords: string[];
}

interface WordLists {
  stopWords: string[];
  modifiers: string[];
  surahNames: string[];
  collectionNames: string[];
}

function parseWords(lines: string[]): string[] {
  return splitWords(normalizeText(lines.join(' ')));
}

/** A key of `table` lists words of the library; its value lists the words that mean them. */
function parseSynonyms(table: Record<string, string>): Map<string, string[]> {
  const targetLines = mapLines(Object.keys(table), normalizeText);
  const synonyms = new Map<string, string[]>();
  mapLines(Object.values(table), normalizeText).forEach((line, index) => {
    const targets = splitWords(targetLines[index] ?? '');
    for (const word of splitWords(line)) {
      synonyms.set(word, synonyms.get(word)?.concat(targets) ?? targets);
    }
  });
  return synonyms;
}

export const getLexicon = memoize((): Lexicon => {
  const wordLists: WordLists = require('./wordLists.json');
  const synonyms = parseSynonyms(require('./synonyms.json'));
  const surahNames = parseWords(wordLists.surahNames);
  return {
    stopWords: new Set(parseWords(wordLists.stopWords)),
    modifiers: new Set(parseWords(wordLists.modifiers)),
    synonyms,
    surahNames,
    knownWords: [...synonyms.keys(), ...surahNames, ...parseWords(wordLists.collectionNames)],
  };
});
