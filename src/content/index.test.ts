import * as content from '.';

const mockLoadDuaFile = jest.fn();

jest.mock('./duas/morning.json', () => {
  mockLoadDuaFile();
  return [{ id: 'first-dua', category: 'morning' }];
});

test('the dua files are evaluated only by a dua accessor', () => {
  content.getCategories();
  content.getProgram('morning');
  content.getDhikrList();
  content.getDivineNameList();
  content.getPrayerRakah('jumuah', 'maliki');
  expect(mockLoadDuaFile).not.toHaveBeenCalled();
  expect(content.findDua('first-dua')).toBe(content.getDuas()[0]);
  expect(mockLoadDuaFile).toHaveBeenCalledTimes(1);
});

test('an unknown id finds nothing', () => {
  expect(content.findDua('constructor')).toBeUndefined();
  expect(content.findCategory('unknown')).toBeUndefined();
  expect(content.getDuasInCategory('unknown')).toEqual([]);
});

test('getDuasInCategory returns the same array on each call', () => {
  expect(content.getDuasInCategory('morning')).toBe(content.getDuasInCategory('morning'));
});
