import { memoize } from '../../content/memoize';
import { selectCategoryDuas } from '../../content/selectCategoryDuas';
import type { Category, DuaEntry } from '../../content/types';
import { appendToList } from './appendToList';
import { createVocabulary, type Vocabulary } from './createVocabulary';
import { getLexicon } from './getLexicon';
import { mapLines } from './mapLines';
import { normalizeText, removeHyphens, splitWords } from './normalizeText';
import { getSkeleton } from './phoneticKeys';

/** A part of a title, a keyword or a category name. */
export interface Label {
  kind: 'title' | 'mainKeyword' | 'keyword' | 'category';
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
  /** Derived on first use, since a query needs only those of its own script. */
  getArabicSkeletons: () => string[];
  getTranslitSkeletons: () => string[];
}

/** Separates the occasion, the description and the customary name in a title. */
const TITLE_PART_SEPARATOR = /[:(]/;
/** A dua lists the keywords of its main use first. */
const MAIN_KEYWORD_COUNT = 3;

function normalizeLines(lines: string[]): string[] {
  return mapLines(
    lines.map(line => line.replaceAll('\n', ' ')),
    normalizeText,
  );
}

function indexLabels(duas: DuaEntry[], categories: Category[]): Map<string, Label[]> {
  const { stopWords } = getLexicon();
  const labelsByWord = new Map<string, Label[]>();
  function addLabel(kind: Label['kind'], text: string, duaIndexes: number[]): void {
    const label: Label = { kind, duaIndexes, wordCount: 0 };
    for (const word of splitWords(text)) {
      label.wordCount += stopWords.has(word) ? 0 : 1;
      appendToList(labelsByWord, word, label);
    }
  }

  function addDuaLabels(kind: Label['kind'], listTexts: (dua: DuaEntry) => string[]): void {
    const duaIndexesByText = new Map<string, number[]>();
    duas.forEach((dua, duaIndex) =>
      listTexts(dua).forEach(text => appendToList(duaIndexesByText, text, duaIndex)),
    );
    const texts = mapLines([...duaIndexesByText.keys()], normalizeText);
    [...duaIndexesByText.values()].forEach((duaIndexes, position) =>
      addLabel(kind, texts[position] ?? '', duaIndexes),
    );
  }

  addDuaLabels('title', dua => `${dua.title}:${dua.titleArabic}`.split(TITLE_PART_SEPARATOR));
  addDuaLabels('mainKeyword', dua => dua.keywords.slice(0, MAIN_KEYWORD_COUNT));
  addDuaLabels('keyword', dua => dua.keywords.slice(MAIN_KEYWORD_COUNT));
  const indexesByDua = new Map(duas.map((dua, duaIndex) => [dua, duaIndex]));
  for (const category of categories) {
    const duaIndexes = selectCategoryDuas(duas, category).map(dua => indexesByDua.get(dua) ?? 0);
    normalizeLines([category.name, category.nameArabic, ...category.keywords]).forEach(name =>
      addLabel('category', name, duaIndexes),
    );
  }
  return labelsByWord;
}

function indexTexts(columns: string[][], duaCount: number): Map<string, number[]> {
  const duaIndexesByWord = new Map<string, number[]>();
  for (let duaIndex = 0; duaIndex < duaCount; duaIndex++) {
    for (const texts of columns) {
      for (const word of splitWords(texts[duaIndex] ?? '')) {
        const duaIndexes = duaIndexesByWord.get(word);
        if (!duaIndexes) {
          duaIndexesByWord.set(word, [duaIndex]);
        } else if (duaIndexes[duaIndexes.length - 1] !== duaIndex) {
          duaIndexes.push(duaIndex);
        }
      }
    }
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

  const labelsByWord = indexLabels(duas, categories);
  const duaIndexesByWord = indexTexts([arabicTexts, translits, translations], duas.length);
  const words = [...labelsByWord.keys(), ...duaIndexesByWord.keys(), ...getLexicon().knownWords];
  return {
    duaCount: duas.length,
    labelsByWord,
    duaIndexesByWord,
    vocabulary: createVocabulary(new Set(words)),
    texts: duas.map((_, duaIndex) =>
      removeHyphens(` ${columns.map(texts => texts[duaIndex]).join(' | ')} `),
    ),
    getArabicSkeletons: memoize(() => mapLines(arabicTexts, getSkeleton)),
    getTranslitSkeletons: memoize(() => mapLines(translits, getSkeleton)),
  };
}
