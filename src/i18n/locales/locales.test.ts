import { readFileSync } from 'node:fs';
import { create as createFont } from 'fontkit';
import { getI18n } from '../getI18n';
import { ar } from './ar';
import { en } from './en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(node, path = '') {
  return typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) =>
        listEntries(child, path ? `${path}.${key}` : key),
      );
}

const englishEntries = listEntries(en);
const arabicEntries = listEntries(ar);
const listBaseKeys = entries =>
  [...new Set(entries.map(([key]) => key.replace(PLURAL_SUFFIX, '')))].sort();
const removePlaceholders = text => text.replace(/\$t\(.*\)|\{\{.*?\}\}/g, '');

test('both languages have the same keys', () => {
  expect(listBaseKeys(arabicEntries)).toEqual(listBaseKeys(englishEntries));
});

test('every Arabic plural has all six forms', () => {
  const pluralEntries = arabicEntries.filter(([key]) => PLURAL_SUFFIX.test(key));
  const expectedKeys = listBaseKeys(pluralEntries).flatMap(key =>
    ['zero', 'one', 'two', 'few', 'many', 'other'].map(form => `${key}_${form}`),
  );

  expect(pluralEntries.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
});

test('no Arabic text has Latin letters', () => {
  expect(arabicEntries.filter(([, text]) => /[a-z]/i.test(removePlaceholders(text)))).toEqual([]);
});

test('every character has a glyph in Tajawal, except the salawat ligature', () => {
  const font = createFont(readFileSync('assets/fonts/Tajawal-Regular.ttf'));
  const characters = new Set(
    [...englishEntries, ...arabicEntries].flatMap(([, text]) => [...text]),
  );

  const missing = [...characters].filter(
    c => !'\n\u200eﷺ'.includes(c) && !font.hasGlyphForCodePoint(c.codePointAt(0)),
  );

  expect(missing).toEqual([]);
});

test('Arabic plurals are right on an engine without Intl.PluralRules', () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  let t;
  jest.isolateModules(() => {
    t = require('../getI18n').getI18n('ar').t;
  });

  const forms = [1, 2, 3, 11].map(count => t('time.minutes', { count }));
  Intl.PluralRules = PluralRules;

  expect(forms).toEqual(['دقيقة', 'دقيقتين', '3 دقائق', '11 دقيقة']);
});

test('an interpolated name stays plain text', () => {
  const text = getI18n('en').t('today.travel.keepTitle', { city: "Xi'an & $t(common.back)" });

  expect(text).toBe("Keep Xi'an & $t(common.back)?");
});
