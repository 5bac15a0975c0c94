import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { fonts, useTextScales } from '../../theme';
import { Text, type TextProps } from './Text';

/** Transliteration in Amiri, which has the macrons and dotted letters that Tajawal lacks. */
export function TranslitText({ style, ...props }: TextProps): ReactElement {
  const { readingScale } = useTextScales();
  return (
    <Text
      accessibilityLanguage="en"
      color="primary"
      isCentered
      scale={readingScale * 1.15}
      {...props}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: fonts.scripture, top: 0, writingDirection: 'ltr' },
});
