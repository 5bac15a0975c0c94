import { findDuplicates } from '../../test/content/findFaults';
import { getDhikrList } from '.';

test('there are at least eight dhikr', () => {
  expect(getDhikrList().length).toBeGreaterThanOrEqual(8);
});

test.each(['id', 'name', 'nameArabic'] as const)('no two dhikr have the same %s', field => {
  expect(findDuplicates(getDhikrList(), dhikr => dhikr[field])).toEqual([]);
});
