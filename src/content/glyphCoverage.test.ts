import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import { findFaults } from '../../test/content/findFaults';
import { getContentEntries } from '../../test/content/getContentEntries';
import { listTextFields } from '../../test/content/listTextFields';

const AMIRI_FIELDS = ['arabic', 'translit'];

function findMissingGlyphs(fontName: string, selectText: (field: string, text: string) => string) {
  const font = create(readFileSync(join(__dirname, `../../assets/fonts/${fontName}.ttf`))) as Font;
  return findFaults(getContentEntries(), ({ value }) =>
    listTextFields(value).flatMap(({ field, text }) =>
      [...new Set(selectText(field, text))]
        .filter(character => !font.hasGlyphForCodePoint(character.codePointAt(0)!))
        .map(character => `${field} has "${character}"`),
    ),
  );
}

test('Amiri has a glyph for each character of arabic and translit, and for ﷺ', () => {
  const faults = findMissingGlyphs('Amiri-Regular', (field, text) =>
    AMIRI_FIELDS.includes(field) ? text : text.replace(/[^ﷺ]/g, ''),
  );
  expect(faults).toEqual([]);
});

test.each(['Tajawal-Regular', 'Tajawal-Medium', 'Tajawal-Bold'])(
  '%s has a glyph for each character of the other displayed text, except ﷺ',
  fontName => {
    const faults = findMissingGlyphs(fontName, (field, text) =>
      AMIRI_FIELDS.includes(field) ? '' : text.replace(/ﷺ/g, ''),
    );
    expect(faults).toEqual([]);
  },
);
