import { useWindowDimensions } from 'react-native';
import { TIME_NAMES } from '../../domain/prayer/types';
import { SCREEN_PADDING, spacing, useTextScales } from '../../theme';

export const ESTIMATE_MARK = '*';
export const ROW_PADDING = spacing.xs;

/** The text scale at which content that is `contentWidth` wide at scale 1 still fits a column. */
export function useColumnScale(contentWidth: number): number {
  const rowWidth = useWindowDimensions().width - 2 * (SCREEN_PADDING + ROW_PADDING);
  return Math.min(useTextScales().interfaceScale, rowWidth / TIME_NAMES.length / contentWidth);
}
