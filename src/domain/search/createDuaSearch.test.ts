import { createDuaEntry } from '../../../test/content/createDuaEntry';
import { getCategories, getDuas, type DuaEntry } from '../../content';
import { createDuaSearch } from './createDuaSearch';
import { MAX_QUERY_LENGTH } from './limits';

function searchEntries(overrides: Partial<DuaEntry>[], query: string) {
  return createDuaSearch(overrides.map(createDuaEntry), [])(query).map(dua => dua.id);
}

describe('ranking', () => {
  test('a title or a keyword ranks above the translation', () => {
    const entries = [
      { id: 'translation', translation: 'Send rain.' },
      { id: 'keyword', keywords: ['rain'] },
      { id: 'title', title: 'Rain' },
    ];
    expect(searchEntries(entries, 'rain')[2]).toBe('translation');
  });

  test('one of the first three keywords ranks above a later keyword', () => {
    const entries = [
      { id: 'later', keywords: ['wind', 'storm', 'cloud', 'rain'] },
      { id: 'main', keywords: ['rain', 'wind', 'storm', 'cloud'] },
    ];
    expect(searchEntries(entries, 'rain')).toEqual(['main', 'later']);
  });

  test('equal matches are ordered by their position within their category', () => {
    const entries = [
      { id: 'unrelated', category: 'food' },
      { id: 'second', category: 'food', title: 'Rain' },
      { id: 'first', category: 'home', title: 'Rain' },
    ];
    expect(searchEntries(entries, 'rain')).toEqual(['first', 'second']);
  });

  test('a da‘if dua ranks below an equal sound match', () => {
    const entries = [
      { id: 'weak', title: 'Rain', grade: 'daif' as const },
      { id: 'sound', title: 'Rain' },
    ];
    expect(searchEntries(entries, 'rain')).toEqual(['sound', 'weak']);
  });

  test('a correctly spelt word is not treated as a typo of another', () => {
    const entries = [
      { id: 'night', title: 'Night' },
      { id: 'light', title: 'Light' },
    ];
    expect(searchEntries(entries, 'night')).toEqual(['night']);
  });
});

describe('sources', () => {
  const entries: Partial<DuaEntry>[] = [
    { id: 'longer-number', sourceRefs: ['bukhari:6312'] },
    { id: 'hadith', sourceRefs: ['bukhari:631a'] },
    { id: 'other-collection', sourceRefs: ['muslim:631'] },
    { id: 'range', sourceRefs: ['quran:2:285-286'] },
  ];

  test.each([
    ['Bukhari #631', ['hadith']],
    ['البخاري ٦٣١٢', ['longer-number']],
    ['bukhari 63', ['longer-number', 'hadith']],
    ['631', ['hadith', 'other-collection']],
    ['2:286', ['range']],
    ['al-Baqarah 285', ['range']],
    ['surah 2 ayah 285', ['range']],
    ['2:28', []],
  ])('"%s" finds %j', (query, expectedIds) => {
    expect(searchEntries(entries, query)).toEqual(expectedIds);
  });
});

test('an empty library has no results', () => {
  expect(searchEntries([], 'rain')).toEqual([]);
});

describe('the library', () => {
  const search = createDuaSearch(getDuas(), getCategories());

  test.each(['duaa safar', 'دعاء السفر', 'سبحان الذي سخر لنا هذا وما كنا له مقرنين وانا'])(
    '"%s" finds the travel dua first',
    query => {
      expect(search(query)[0]?.id).toBe('setting-out-on-a-journey');
    },
  );

  test.each([
    ['bedtime', 'before-sleeping'],
    ['borçtan kurtulma duası', 'debt-suffice-me-with-the-lawful'],
    ['ayatulkursee', 'ayat-al-kursi'],
    ['nightmear', 'after-a-bad-dream'],
  ])('"%s" finds %s first', (query, expectedId) => {
    expect(search(query)[0]?.id).toBe(expectedId);
  });

  test.each(['ربنا اتنا', 'رَبَّنَآ ءَاتِنَا'])('"%s" finds Qur’an 2:201 first', query => {
    expect(search(query)[0]?.sourceRefs).toContain('quran:2:201');
  });

  test.each(['', '  \n', '?!…', "'-", '(.*)+[', '🤲', '\u064e'])('%j returns nothing', query => {
    expect(search(query)).toEqual([]);
  });

  test.each([
    'asdfghjkl',
    'aaaa',
    'aaaaaaaaa',
    'qqqqzzz',
    'ههههههه',
    'xyzzy plugh',
    'purple monkey dishwasher',
    'dua before skydiving',
    'bukhari 99999',
    'شسيبل',
    '__proto__',
  ])('"%s" matches nothing', query => {
    expect(search(query)).toEqual([]);
  });

  test('a query of stop words gets the substring match', () => {
    expect(search('when it').map(dua => dua.id)).toContain('when-it-rains');
  });

  test('word order does not change the best result', () => {
    expect(search('mosque leaving')[0]?.id).toBe('leaving-mosque');
  });

  test('case, spaces, punctuation and emoji do not change the results', () => {
    expect(search('  BEFORE   Eating?! 🤲')).toEqual(search('before eating'));
  });

  test('text after MAX_QUERY_LENGTH is ignored', () => {
    expect(search(`${'rain'.padEnd(MAX_QUERY_LENGTH)}travel`)).toEqual(search('rain'));
  });

  test('the name of a category lists all of its own duas', () => {
    const travelDuas = getDuas().filter(dua => dua.category === 'travel');
    expect(search('travel')).toEqual(expect.arrayContaining(travelDuas));
  });
});

test('a library ten times the size lists each copy of the best match first', () => {
  const duas = Array.from({ length: 10 }, () => getDuas().map(dua => ({ ...dua }))).flat();
  const results = createDuaSearch(duas, getCategories())('istikhara');
  expect(results.slice(0, 10).map(dua => dua.id)).toEqual(Array(10).fill('istikhara'));
});
