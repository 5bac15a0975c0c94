import { readFileSync } from 'node:fs';
import { create as createFont } from 'fontkit';
import { getDhikrList, getDivineNameList, getDuas } from '../content';
import { attachAyahMarks } from '../domain/text/attachAyahMarks';
import { ARABIC_LINE_INSET, getArabicFontSize, getTextScales } from './typography';

/** iOS's largest accessibility size; Android's maximum is 2. */
const LARGEST_SYSTEM_FONT_SCALE = 3.571;

function measureWidestWordEm() {
  const font = createFont(readFileSync('assets/fonts/Amiri-Regular.ttf'));
  const entries = [...getDuas(), ...getDhikrList(), ...getDivineNameList().names];
  const words = new Set(entries.flatMap(({ arabic }) => attachAyahMarks(arabic).split(/[ \n]/)));
  return Math.max(...[...words].map(word => font.layout(word).advanceWidth)) / font.unitsPerEm;
}

describe('at the largest app size and system font scale', () => {
  const widestWordEm = measureWidestWordEm();
  const { readingScale } = getTextScales('largest', LARGEST_SYSTEM_FONT_SCALE);

  test.each([280, 320, 390, 430])('the widest word fits its line in a %i point window', width => {
    const largestFontSize = getArabicFontSize(Infinity, readingScale, width);

    expect(widestWordEm * largestFontSize).toBeLessThan(width - ARABIC_LINE_INSET);
  });
});

test('the default size is not reduced on the smallest phone', () => {
  expect(getArabicFontSize(28, 1, 320)).toBe(28);
});

test('the system font scale multiplies the app size', () => {
  expect(getTextScales('medium', 1.3)).toEqual({ interfaceScale: 1.3, readingScale: 1.3 });
});
