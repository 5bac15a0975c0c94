import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, type TextProps } from 'react-native';
import { attachAyahMarks } from '../../domain/text/attachAyahMarks';
import {
  fonts,
  getArabicFontSize,
  getInkPadding,
  useColors,
  useTextScales,
  type ColorName,
  type UnspacedTextStyle,
} from '../../theme';

interface ArabicTextProps extends TextProps {
  children: string;
  size?: number;
  color?: ColorName;
  /** Replaces the user's reading scale: 1 for ornamental text. */
  scale?: number;
  style?: UnspacedTextStyle;
}

/** Keeps the stacked vowel marks of adjacent lines apart. */
const LINE_HEIGHT_EM = 2.05;

/** Vocalised Arabic in Amiri: centred, marked as Arabic, and never split inside a word. */
export function ArabicText({
  size = 28,
  color = 'textArabic',
  scale,
  style,
  children,
  ...props
}: ArabicTextProps): ReactElement {
  const colors = useColors();
  const { readingScale } = useTextScales();
  const fontSize = getArabicFontSize(size, scale ?? readingScale, useWindowDimensions().width);
  return (
    <NativeText
      accessibilityLanguage="ar"
      allowFontScaling={false}
      textBreakStrategy="simple"
      {...props}
      style={[
        styles.text,
        { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, color: colors[color] },
        getInkPadding('amiri', fontSize),
        style,
      ]}
    >
      {attachAyahMarks(children)}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.scripture, textAlign: 'center', writingDirection: 'rtl' },
});
