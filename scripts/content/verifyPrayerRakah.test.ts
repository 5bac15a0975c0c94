import { createTestCorpus } from '../../test/content/createTestCorpus';
import { verifyPrayerRakah } from './verifyPrayerRakah';

const corpus = createTestCorpus({ 'muslim:1': 'رَكْعَتَا الْفَجْرِ' });
const rakah = {
  school: 'hanafi' as const,
  sources: [{ passageIds: ['hanafi-01'] }],
  hadithRefs: ['muslim:1'],
};

test('passes when every reference resolves', () => {
  expect(verifyPrayerRakah(rakah, corpus)).toEqual([]);
});

test.each([
  ['an unknown passage id', { sources: [{ passageIds: ['hanafi-99'] }] }],
  ['a passage of another school', { school: 'maliki' as const }],
  ['an unknown hadith number', { hadithRefs: ['muslim:2'] }],
])('fails on %s', (_, overrides) => {
  expect(verifyPrayerRakah({ ...rakah, ...overrides }, corpus)).toHaveLength(1);
});
