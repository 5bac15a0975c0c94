import { findUnvocalisedWords } from './findUnvocalisedWords';

test('accepts long vowels, silent alefs and an assimilated article without marks', () => {
  expect(findUnvocalisedWords('قُولُوا آمِينَ، بِالنَّهَارِ عَلَى خَيْرًا لِلَّهِ')).toEqual([]);
});

test.each([
  ['a missing vowel', 'ربِّ'],
  ['a shadda without a vowel', 'رَبّ'],
  ['a missing sukun on the article', 'الأَرْضِ'],
  ['a missing shadda after the article', 'النَارِ'],
  ['a mark on an alef', 'لاَ'],
  ['ى for ي', 'شَىْءٍ'],
  ['ي for ى', 'عَلَي'],
])('returns a word with %s', (_, word) => {
  expect(findUnvocalisedWords(word)).toEqual([word]);
});
