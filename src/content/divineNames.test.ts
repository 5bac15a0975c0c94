import { findDuplicates } from '../../test/content/findFaults';
import { getDivineNameList } from '.';

const names = getDivineNameList().names.map(name => ({ ...name, id: name.translit }));

test('the names are indexed 1 to 99 in order', () => {
  expect(names.map(name => name.index)).toEqual(Array.from({ length: 99 }, (_, i) => i + 1));
});

test.each(['arabic', 'translit', 'meaning', 'meaningArabic'] as const)(
  'no two names have the same %s',
  field => {
    expect(findDuplicates(names, name => name[field])).toEqual([]);
  },
);
