import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { SOURCE_COLLECTIONS } from '../../src/content/types';
import { createCorpus, type CorpusRows } from './createCorpus';
import type { Corpus } from './types';

function readJsonLines<T>(corpusDirectory: string, relativePath: string): T[] {
  const filePath = resolve(corpusDirectory, relativePath);
  if (!existsSync(filePath)) {
    throw new Error(`corpus_directory "${corpusDirectory}" has no ${relativePath}`);
  }
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map((line): T => JSON.parse(line));
}

/** Reads `quran.jsonl`, `fiqh/passages.jsonl` and `hadith/<collection>.jsonl`. */
export function readCorpus(corpusDirectory: string): Corpus {
  if (!existsSync(corpusDirectory)) {
    throw new Error(`corpus_directory "${corpusDirectory}" does not exist`);
  }
  return createCorpus({
    ayahs: readJsonLines(corpusDirectory, 'quran.jsonl'),
    fiqhPassages: readJsonLines(corpusDirectory, 'fiqh/passages.jsonl'),
    hadith: SOURCE_COLLECTIONS.filter(collection => collection !== 'quran').flatMap(collection =>
      readJsonLines<CorpusRows['hadith'][number]>(corpusDirectory, `hadith/${collection}.jsonl`),
    ),
  });
}
