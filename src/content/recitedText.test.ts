import { findFaults } from '../../test/content/findFaults';
import { findTranslitMismatch } from '../../test/content/findTranslitMismatch';
import { findUnvocalisedWords } from '../../test/content/findUnvocalisedWords';
import { getDhikrList, getDivineNameList, getDuas } from '.';

const recitedEntries = [
  ...getDuas(),
  ...getDhikrList(),
  ...getDivineNameList().names.map(name => ({ ...name, id: `divine-name-${name.index}` })),
];

test('arabic is fully vocalised', () => {
  expect(findFaults(recitedEntries, ({ arabic }) => findUnvocalisedWords(arabic))).toEqual([]);
});

test('translit follows the consonants and vowels of arabic', () => {
  const faults = findFaults(recitedEntries, entry =>
    findTranslitMismatch(entry.arabic, entry.translit),
  );
  expect(faults).toEqual([]);
});

test('translit has as many passages as arabic', () => {
  const faults = findFaults(
    recitedEntries,
    ({ arabic, translit }) =>
      arabic.split('\n').length !== translit.split('\n').length && 'newline count differs',
  );
  expect(faults).toEqual([]);
});
