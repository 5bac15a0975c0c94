import { getLexicon } from './getLexicon';

test('surahNames is indexed by surah number', () => {
  const { surahNames } = getLexicon();
  expect(surahNames).toHaveLength(114);
  expect([18, 36, 67, 97].map(number => surahNames[number - 1])).toEqual([
    'kahf',
    'yasin',
    'mulk',
    'qadr',
  ]);
});

test('synonyms are normalised, and a word in two rows has both meanings', () => {
  expect(getLexicon().synonyms.get('oruc')).toContain('fasting');
  expect(getLexicon().synonyms.get('awake')).toEqual(['waking', 'insomnia']);
});
