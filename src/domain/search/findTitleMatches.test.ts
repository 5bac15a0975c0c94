import { findTitleMatches } from './findTitleMatches';

function findMatchedWords(title: string, query: string) {
  return findTitleMatches(title, query).map(({ start, end }) => title.slice(start, end));
}

test.each([
  ['words in any order', 'Leaving the mosque', 'MOSQUE leaving', ['Leaving', 'mosque']],
  ['the whole of a partly typed word', 'Before sleeping', 'sle', ['sleeping']],
  ['an inflection', 'When it rains', 'raining', ['rains']],
  ['a spelling variant', 'Before wudu', 'wudhoo', ['wudu']],
  ['a typo', 'Entering the mosque', 'mosqeu', ['mosque']],
  ['a word after a hyphen', 'Ayat al-Kursi', 'kursi', ['Kursi']],
  ['a word with an apostrophe', 'Starting sa‘i', 'sai', ['sa‘i']],
  ['an Arabic word with its article', 'دعاء السفر', 'سفر', ['السفر']],
  ['an Arabic word with its marks', 'قضاء الدَّيْنِ', 'الدی', ['الدَّيْنِ']],
])('matches %s', (_, title, query, expectedWords) => {
  expect(findMatchedWords(title, query)).toEqual(expectedWords);
});

test('skips stop words', () => {
  expect(findMatchedWords('For the deceased', 'dua for the deceased')).toEqual(['deceased']);
});

test('skips a word that differs in its first letter', () => {
  expect(findMatchedWords('For light', 'night')).toEqual([]);
});

test.each(['', ' ', '(.*', 'travel'])('%j has no match', query => {
  expect(findTitleMatches('Before eating', query)).toEqual([]);
});
