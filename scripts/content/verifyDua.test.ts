import { createDuaEntry } from '../../test/content/createDuaEntry';
import { createTestCorpus } from '../../test/content/createTestCorpus';
import type { DuaEntry } from '../../src/content/types';
import { verifyDua } from './verifyDua';

const { arabic } = createDuaEntry();

const corpus = createTestCorpus({
  'muslim:1a': arabic,
  'muslim:2': 'يَقُولُهَا ثَلاَثَ مَرَّاتٍ',
  'muslim:3': 'ثَلاَثًا وَثَلاَثِينَ',
  'tirmidhi:1': [arabic, { 'al-Albani': 'Hasan Sahih', 'Zubair Ali Zai': 'Sahih' }],
  'tirmidhi:2': [arabic, { 'al-Albani': 'Sahih', 'Zubair Ali Zai': 'Daif' }],
  'tirmidhi:3': [arabic, { 'al-Albani': 'Mawdu' }],
  'tirmidhi:4': ['سَبْعَ مَرَّاتٍ', { 'al-Albani': 'Daif' }],
  'tirmidhi:5': arabic,
  'adab:1': [arabic, { 'al-Albani': 'ضعيف الإسناد' }],
  'hakim:1': `${arabic} هَذَا حَدِيثٌ صَحِيحُ الْإِسْنَادِ`,
  'ahmad:1': arabic,
});

function verify(overrides: Partial<DuaEntry>) {
  return verifyDua(createDuaEntry(overrides), corpus);
}

describe('references', () => {
  test('a number without a suffix resolves to its suffixed records', () => {
    expect(verify({ sourceRefs: ['muslim:1'] })).toEqual([]);
  });

  test.each(['muslim:2', 'muslim:9', 'muslim:1b', 'malik:1', 'quran:112:4-5'])(
    'a source changed to %s fails',
    ref => {
      expect(verify({ sourceRefs: [ref] })).toHaveLength(1);
    },
  );

  test('a context ref that does not resolve fails', () => {
    expect(verify({ contextRefs: ['muslim:9'] })).toEqual(['ref "muslim:9" is not in the corpus']);
  });
});

describe('wordingChanges', () => {
  const wordingChanges = [{ sourceText: 'تَبْعَثُ', displayText: 'تَجْمَعُ', reason: 'Variant.' }];

  test('are reversed before the comparison', () => {
    expect(verify({ arabic: arabic.replace('تَبْعَثُ', 'تَجْمَعُ'), wordingChanges })).toEqual([]);
  });

  test('fail when displayText is not in arabic', () => {
    expect(verify({ wordingChanges })).toEqual([expect.stringContaining('does not occur')]);
  });
});

describe('grade', () => {
  const gradedBy = 'al-Albani';

  test.each<[string, Partial<DuaEntry>]>([
    ['hasan for Hasan Sahih', { sourceRefs: ['tirmidhi:1'], grade: 'hasan', gradedBy }],
    ['daif for an Arabic weak label', { sourceRefs: ['adab:1'], grade: 'daif', gradedBy }],
    ['quranic for an ayah', { arabic: 'لَمْ يَلِدْ', sourceRefs: ['quran:112:3'], grade: 'quranic' }],
  ])('passes as %s', (_, overrides) => {
    expect(verify(overrides)).toEqual([]);
  });

  test.each<[string, Partial<DuaEntry>]>([
    ['hasan for Muslim', { grade: 'hasan' }],
    ['sahih for an ayah', { arabic: 'لَمْ يَلِدْ', sourceRefs: ['quran:112:3'] }],
    ['quranic for a hadith', { sourceRefs: ['tirmidhi:1'], grade: 'quranic', gradedBy }],
    ['sahih for Hasan Sahih', { sourceRefs: ['tirmidhi:1'], gradedBy }],
    ['hasan for an Arabic weak label', { sourceRefs: ['adab:1'], grade: 'hasan', gradedBy }],
    ['hasan without gradedBy', { sourceRefs: ['tirmidhi:1'], grade: 'hasan' }],
    ['daif for a fabricated report', { sourceRefs: ['tirmidhi:3'], grade: 'daif', gradedBy }],
    ['sahih with a fabricated second source', { sourceRefs: ['muslim:1', 'tirmidhi:3'] }],
    ['sahih for a record without a label', { sourceRefs: ['tirmidhi:5'], gradedBy }],
  ])('fails as %s', (_, overrides) => {
    expect(verify(overrides)).not.toEqual([]);
  });

  test.each<[string, Partial<DuaEntry>, string, string]>([
    [
      'a grader who differs',
      { sourceRefs: ['tirmidhi:2'], gradedBy },
      'Zubair Ali Zai',
      'زبير علي زئي',
    ],
    ['al-Hakim’s leniency', { sourceRefs: ['hakim:1'], gradedBy: 'al-Hakim' }, 'lenient', 'متساهل'],
    [
      'a verdict outside the corpus',
      { sourceRefs: ['ahmad:1'], gradedBy },
      'al-Albani',
      'الألباني',
    ],
  ])(
    'requires both notes to mention %s',
    (_, overrides, verificationNote, verificationNoteArabic) => {
      expect(verify({ ...overrides, verificationNote })).toHaveLength(1);
      expect(verify({ ...overrides, verificationNoteArabic })).toHaveLength(1);
      expect(verify({ ...overrides, verificationNote, verificationNoteArabic })).toEqual([]);
    },
  );
});

describe('citedCount', () => {
  test.each([
    [3, 'muslim:2'],
    [33, 'muslim:3'],
  ])('passes as %d when %s states it', (citedCount, ref) => {
    expect(verify({ citedCount, contextRefs: [ref] })).toEqual([]);
  });

  test.each([
    ['another number', 4, 'muslim:2'],
    ['a larger number that contains it', 3, 'muslim:3'],
    ['it, but is weak', 7, 'tirmidhi:4'],
  ])('fails when the record states %s', (_, citedCount, ref) => {
    expect(verify({ citedCount, contextRefs: [ref] })).toHaveLength(1);
  });
});
