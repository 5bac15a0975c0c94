import { selectCategoryDuas } from './selectCategoryDuas';

const duas = [
  { id: 'secondary', category: 'morning', secondaryCategories: ['evening'] },
  { id: 'unrelated', category: 'morning' },
  { id: 'first', category: 'evening' },
  { id: 'second', category: 'evening' },
];

function selectIds(leadingDuaIds?: string[]) {
  return selectCategoryDuas(duas, { id: 'evening', leadingDuaIds }).map(dua => dua.id);
}

test('lists own entries in file order, then secondary ones', () => {
  expect(selectIds()).toEqual(['first', 'second', 'secondary']);
});

test('lists leadingDuaIds first, each once', () => {
  expect(selectIds(['secondary', 'second'])).toEqual(['secondary', 'second', 'first']);
});
