import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTextScales } from '../../theme';
import { Text, type TextProps } from './Text';

/** English reading text, which stays left-to-right in the Arabic interface. */
export function TranslationText({ style, ...props }: TextProps): ReactElement {
  const { readingScale } = useTextScales();
  return (
    <Text
      accessibilityLanguage="en"
      isCentered
      scale={readingScale * 1.05}
      {...props}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({ text: { writingDirection: 'ltr' } });
