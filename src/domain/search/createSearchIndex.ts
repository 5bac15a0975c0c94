import { selectCategoryDuas } from '../../content/selectCategoryDuas';
import type { Category, DuaEntry } from '../../content/types';
import { appendToList } from './appendToList';
import { createVocabulary, type Vocabulary } from './createVocabulary';
import { getLexicon } from './getLexicon';
import { mapLines } from './mapLines';
import { normalizeText, removeHyphens, splitWords } from './normalizeText';
import { getSkeleton } from './phoneticKeys';

/** A title, a keyword or a category name. */
export interface Label {
  kind: 'title' | 'keyword' | 'category';
  /** For a category, in its listing order. */
  duaIndexes: number[];
  /** Excludes stop words. */
  wordCount: number;
}

/** Each array has one element per dua. */
export interface SearchIndex {
  duaCount: number;
  labelsByWord: ReadonlyMap<string, Label[]>;
  /** The duas that have the word in their Arabic, transliteration or translation. */
  duaIndexesByWord: ReadonlyMap<string, number[]>;
  vocabulary: Vocabulary;
  /** Titles and texts for the substring match, with a space on each side of each one. */
  texts: string[];
  /** Skeletons of the Arabic and of the transliteration, each between two "|". */
  skeletons: string[];
}

function normalizeLines(lines: string[]): string[] {
  return mapLines(
    lines.map(line => line.replaceAll('\n', ' ')),
    normalizeText,
  );
}

function indexLabels(
  duas: DuaEntry[],
  categories: Category[],
  titleColumns: string[][],
): Map<string, Label[]> {
  const { stopWords } = getLexicon();
  const labelsByWord = new Map<string, Label[]>();
  function addLabel(kind: Label['kind'], text: string, duaIndexes: number[]): void {
    const label: Label = { kind, duaIndexes, wordCount: 0 };
    for (const word of splitWords(text)) {
      if (!stopWords.has(word)) {
        label.wordCount++;
        appendToList(labelsByWord, word, label);
      }
    }
  }

  for (const titles of titleColumns) {
    titles.forEach((title, duaIndex) => addLabel('title', title, [duaIndex]));
  }

  const duaIndexesByKeyword = new Map<string, number[]>();
  duas.forEach((dua, duaIndex) =>
    dua.keywords.forEach(keyword => appendToList(duaIndexesByKeyword, keyword, duaIndex)),
  );
  const keywords = mapLines([...duaIndexesByKeyword.keys()], normalizeText);
  [...duaIndexesByKeyword.values()].forEach((duaIndexes, keywordIndex) =>
    addLabel('keyword', keywords[keywordIndex] ?? '', duaIndexes),
  );

  const indexesByDua = new Map(duas.map((dua, duaIndex) => [dua, duaIndex]));
  for (const category of categories) {
    const duaIndexes = selectCategoryDuas(duas, category).map(dua => indexesByDua.get(dua) ?? 0);
    normalizeLines([category.name, category.nameArabic, ...category.keywords]).forEach(name =>
      addLabel('category', name, duaIndexes),
    );
  }
  return labelsByWord;
}

function indexTexts(columns: string[][]): Map<string, number[]> {
  const duaIndexesByWord = new Map<string, number[]>();
  for (const texts of columns) {
    texts.forEach((text, duaIndex) => {
      for (const word of new Set(splitWords(text))) {
        appendToList(duaIndexesByWord, word, duaIndex);
      }
    });
  }
  return duaIndexesByWord;
}

export function createSearchIndex(duas: DuaEntry[], categories: Category[]): SearchIndex {
  const titles = normalizeLines(duas.map(dua => dua.title));
  const arabicTitles = normalizeLines(duas.map(dua => dua.titleArabic));
  const arabicTexts = normalizeLines(duas.map(dua => dua.arabic));
  const translits = normalizeLines(duas.map(dua => dua.translit));
  const translations = normalizeLines(duas.map(dua => dua.translation));
  const columns = [titles, arabicTitles, arabicTexts, translits, translations];

  const labelsByWord = indexLabels(duas, categories, [titles, arabicTitles]);
  const duaIndexesByWord = indexTexts([arabicTexts, translits, translations]);
  const words = [
    ...labelsByWord.keys(),
    ...duaIndexesByWord.keys(),
    ...getLexicon().synonyms.keys(),
  ];
  const arabicSkeletons = mapLines(arabicTexts, getSkeleton);
  return {
    duaCount: duas.length,
    labelsByWord,
    duaIndexesByWord,
    vocabulary: createVocabulary(new Set(words)),
    texts: duas.map((_, duaIndex) =>
      removeHyphens(` ${columns.map(texts => texts[duaIndex]).join(' | ')} `),
    ),
    skeletons: mapLines(translits, getSkeleton).map(
      (skeleton, duaIndex) => `|${skeleton}|${arabicSkeletons[duaIndex]}|`,
    ),
  };
}
