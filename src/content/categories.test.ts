import glyphMap from '../components/ui/iconGlyphs.json';
import { findDuplicates, findFaults } from '../../test/content/findFaults';
import { getCategories, getDuasInCategory } from '.';

const categories = getCategories();

test.each(['id', 'name', 'nameArabic', 'order'] as const)(
  'no two categories have the same %s',
  field => {
    expect(findDuplicates(categories, category => category[field])).toEqual([]);
  },
);

test('each category has a dua', () => {
  const faults = findFaults(categories, ({ id }) => getDuasInCategory(id).length === 0 && 'empty');
  expect(faults).toEqual([]);
});

test('each icon is in the app’s glyph map', () => {
  expect(findFaults(categories, ({ icon }) => !(icon in glyphMap) && icon)).toEqual([]);
});

test('leadingDuaIds name duas of their category', () => {
  const faults = findFaults(categories, ({ id, leadingDuaIds }) =>
    leadingDuaIds?.filter(duaId => !getDuasInCategory(id).some(dua => dua.id === duaId)),
  );
  expect(faults).toEqual([]);
});
