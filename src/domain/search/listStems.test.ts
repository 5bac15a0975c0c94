import { listStems } from './listStems';

test.each([
  ['borctan', 'borc'],
  ['hastalara', 'hasta'],
  ['dimudahkan', 'mudah'],
  ['kesabaran', 'sabar'],
])('the stems of "%s" include "%s"', (word, expectedStem) => {
  expect(listStems(word)).toContain(expectedStem);
});

test('a word without an affix has no stems', () => {
  expect(listStems('travel')).toEqual([]);
});

test('a stem has at least four letters', () => {
  expect(listStems('garden')).toEqual([]);
});
