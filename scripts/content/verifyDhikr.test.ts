import { createTestCorpus } from '../../test/content/createTestCorpus';
import { verifyDhikr } from './verifyDhikr';

const corpus = createTestCorpus({ 'muslim:1': 'سُبْحَانَ اللَّهِ', 'muslim:2': 'مِائَةَ مَرَّةٍ' });
const dhikr = {
  arabic: 'سُبْحَانَ اللَّهِ',
  citedCount: 100,
  sourceRefs: ['muslim:1'],
  contextRefs: ['muslim:2'],
};

test('passes with its wording and its count in different records', () => {
  expect(verifyDhikr(dhikr, corpus)).toEqual([]);
});

test.each([
  ['a changed vowel', { arabic: 'سَبْحَانَ اللَّهِ' }],
  ['a changed count', { citedCount: 33 }],
  ['a displayed record without the count', { contextRefs: ['muslim:1', 'muslim:2'] }],
])('fails on %s', (_, overrides) => {
  expect(verifyDhikr({ ...dhikr, ...overrides }, corpus)).toHaveLength(1);
});
