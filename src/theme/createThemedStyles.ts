import { useContext } from 'react';
import type { StyleSheet } from 'react-native';
import { colorsByScheme, type Colors } from './colors';
import { ColorSchemeContext } from './ThemeContext';

/** Builds the styles once per colour scheme and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: buildStyles(colorsByScheme.light),
    dark: buildStyles(colorsByScheme.dark),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useContext(ColorSchemeContext)];
  };
}
