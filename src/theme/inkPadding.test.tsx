import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { create as createFont } from 'fontkit';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArabicText } from '../components/ui/ArabicText';
import { Text } from '../components/ui/Text';
import { getDhikrList, getDivineNameList, getDuas } from '../content';
import { getI18n } from '../i18n/getI18n';
import { ar } from '../i18n/locales/ar';
import { textVariants, type TextVariant } from './typography';

function getRenderedStyle(element: ReactElement) {
  render(<I18nextProvider i18n={getI18n('ar')}>{element}</I18nextProvider>);
  return StyleSheet.flatten(screen.getByText('sample').props.style);
}

/** Both platforms centre the font's ascent and descent in the line height. */
function listClippedWords(element: ReactElement, texts: unknown) {
  const { fontFamily, fontSize, lineHeight, paddingTop, paddingBottom } = getRenderedStyle(element);
  const font = createFont(readFileSync(`assets/fonts/${fontFamily}.ttf`));
  const unitsPerPoint = font.unitsPerEm / fontSize;
  const lineCenter = (font.ascent + font.descent) / 2;
  const maxY = lineCenter + (lineHeight / 2 + paddingTop) * unitsPerPoint;
  const minY = lineCenter - (lineHeight / 2 + paddingBottom) * unitsPerPoint;
  const words = new Set(JSON.stringify(texts).match(/[\u0621-\u06d3]+/g));
  return [...words].filter(word => {
    const { bbox } = font.layout(word);
    return bbox.maxY > maxY || bbox.minY < minY;
  });
}

test.each(Object.keys(textVariants) as TextVariant[])(
  'every word of the Arabic interface fits inside a %s text view',
  variant => {
    expect(listClippedWords(<Text variant={variant}>sample</Text>, ar)).toEqual([]);
  },
);

test('every word of the library fits inside an ArabicText view', () => {
  const entries = [...getDuas(), ...getDhikrList(), ...getDivineNameList().names];
  const texts = entries.map(({ arabic }) => arabic);

  expect(listClippedWords(<ArabicText>sample</ArabicText>, texts)).toEqual([]);
});

test('the padding adds no height to the layout', () => {
  const style = getRenderedStyle(<Text>sample</Text>);

  expect([style.marginTop, style.marginBottom]).toEqual([-style.paddingTop, -style.paddingBottom]);
});
