import { findFaults } from '../../test/content/findFaults';
import { getContentEntries } from '../../test/content/getContentEntries';
import { listTextFields } from '../../test/content/listTextFields';

function findMatches(pattern: RegExp) {
  return findFaults(getContentEntries(), ({ value }) =>
    listTextFields(value).flatMap(({ field, text }) =>
      [...text.matchAll(pattern)].map(([match]) => `${field} has "${match}"`),
    ),
  );
}

test('the article is assimilated to a sun letter, as in at-Tirmidhi', () => {
  expect(findMatches(/(?<![\p{L}‘’-])al-[tdrzsnṣḍṭẓ]\S*/giu)).toEqual([]);
});

test('a one-letter prefix is joined to its word without a hyphen', () => {
  expect(findMatches(/(?<![\p{L}‘’])(?:bi|li|la|fa|ka|wa)-\S+/giu)).toEqual([]);
});

test('the article after wa has a hyphen before ḥamd, as before other nouns', () => {
  expect(findMatches(/walḥamd/giu)).toEqual([]);
});

test('prose says "weak" and "fabricated" in place of the Arabic grade names', () => {
  expect(findMatches(/da[‘’][ie]+f|mawdu/giu)).toEqual([]);
});

test.each([
  ['an-Nasa’i', /Nasa‘?i\b/g],
  ['al-Arna’ut', /Arna‘?ut/g],
  ['‘A’ishah', /(?<!‘)A[‘’]?isha|‘A’isha\b/g],
  ['‘Abdullah', /(?<!‘)Abdullah|Abdillah/g],
  ['Qur’an', /Qur‘?an|Koran/g],
  ['SubhanAllah', /Subhanallah/g],
  ['qibla', /qiblah/gi],
  ['verse', /\bayahs?\b/gi],
])('"%s" has no variant spelling', (_, variantPattern) => {
  expect(findMatches(variantPattern)).toEqual([]);
});
