import { createContext, useContext } from 'react';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';
import { getTextScales, type TextScales } from './typography';

/** Provide `dark` around a subtree that is dark in both themes. */
export const ColorSchemeContext = createContext<ColorScheme>('light');
export const TextScalesContext = createContext<TextScales>(getTextScales('medium', 1));
export const ReduceMotionContext = createContext(false);

export function useColors(): Colors {
  return colorsByScheme[useContext(ColorSchemeContext)];
}

export function useIsDark(): boolean {
  return useContext(ColorSchemeContext) === 'dark';
}

export function useTextScales(): TextScales {
  return useContext(TextScalesContext);
}

export function useReduceMotion(): boolean {
  return useContext(ReduceMotionContext);
}
