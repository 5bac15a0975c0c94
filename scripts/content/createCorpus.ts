import type { ParsedSourceRef } from '../../src/content/types';
import type { Corpus, CorpusRecord, Verdict } from './types';

/** The lines of the corpus files, reduced to the fields in use. */
export interface CorpusRows {
  hadith: { collection: string; number: string; arabic: string; grades: Verdict[] }[];
  ayahs: { surah: number; ayah: number; arabic: string }[];
  fiqhPassages: { id: string; school: string }[];
}

function findAyahRange(number: string, ayahs: CorpusRows['ayahs']): CorpusRecord[] {
  const [surah, first = 0, last = first] = number.split(/[:-]/).map(Number);
  const texts = ayahs
    .filter(row => row.surah === surah && row.ayah >= first && row.ayah <= last)
    .map(row => row.arabic);
  return texts.length > 0 && texts.length === last - first + 1
    ? [{ ref: `quran:${number}`, arabic: texts.join(' ۝ '), grades: [] }]
    : [];
}

/** Indexes `rows`. A hadith number without a letter suffix denotes all of its suffixed records. */
export function createCorpus(rows: CorpusRows): Corpus {
  const records = rows.hadith.map(({ collection, number, arabic, grades }) => ({
    ref: `${collection}:${number}`,
    arabic,
    grades,
  }));
  const recordsByRef = new Map<string, CorpusRecord[]>();
  for (const record of records) {
    for (const ref of new Set([record.ref, record.ref.replace(/[a-z]+$/, '')])) {
      recordsByRef.set(ref, [...(recordsByRef.get(ref) ?? []), record]);
    }
  }
  return {
    findRecords: ({ collection, number }: ParsedSourceRef) =>
      collection === 'quran'
        ? findAyahRange(number, rows.ayahs)
        : (recordsByRef.get(`${collection}:${number}`) ?? []),
    searchHadith: pattern => records.filter(record => pattern.test(record.arabic)),
    findPassageSchool: passageId => rows.fiqhPassages.find(row => row.id === passageId)?.school,
  };
}
