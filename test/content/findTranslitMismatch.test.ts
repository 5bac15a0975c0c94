import { findTranslitMismatch } from './findTranslitMismatch';

const ARABIC = 'اللَّهُمَّ آتِنَا فِي الدُّنْيَا حَسَنَةً، وَقِنَا عَذَابَ النَّارِ';
const TRANSLIT = 'Allāhumma ātinā fid-dunyā ḥasanah, wa qinā ‘adhāban-nār.';

test('accepts assimilation, elision and pause forms', () => {
  expect(findTranslitMismatch(ARABIC, TRANSLIT)).toBeUndefined();
});

test.each([
  ['a dropped clause', ', wa qinā ‘adhāban-nār', '', 'وَقِنَا'],
  ['an added word', 'nār.', 'nār, āmīn.', 'النَّارِ'],
  ['a missing dot', 'ḥasanah', 'hasanah', 'حَسَنَةً'],
  ['a hamza for an ʿayn', '‘adhāb', '’adhāb', 'عَذَابَ'],
  ['a wrong vowel', 'qinā', 'qunā', 'وَقِنَا'],
  ['a short vowel for a long one', 'qinā', 'qina', 'وَقِنَا'],
  ['an unassimilated sun letter', 'fid-', 'fil-', 'الدُّنْيَا'],
  ['a pause form without punctuation', 'ḥasanah,', 'ḥasanah', 'حَسَنَةً'],
])('names the word at %s', (_, original, changed, word) => {
  expect(findTranslitMismatch(ARABIC, TRANSLIT.replace(original, changed))).toContain(word);
});
