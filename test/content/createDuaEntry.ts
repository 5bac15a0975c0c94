import type { DuaEntry } from '../../src/content/types';

/** Returns a short entry for unit tests, with `overrides` applied. */
export function createDuaEntry(overrides: Partial<DuaEntry> = {}): DuaEntry {
  return {
    id: 'test-dua',
    category: 'sleep',
    title: 'Title',
    titleArabic: 'عنوان',
    arabic: 'رَبِّ قِنِي عَذَابَكَ، يَوْمَ تَبْعَثُ عِبَادَكَ',
    openingWordCount: 3,
    translit: 'Rabbi qinī ‘adhābaka yawma tab‘athu ‘ibādak.',
    translation: 'Translation.',
    sourceRefs: ['muslim:1'],
    grade: 'sahih',
    verificationNote: 'Note.',
    verificationNoteArabic: 'ملاحظة.',
    keywords: [],
    ...overrides,
  };
}
