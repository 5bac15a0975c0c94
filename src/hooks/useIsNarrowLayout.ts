import { useWindowDimensions } from 'react-native';
import { useTextScales } from '../theme';

/** The window width, at an interface scale of 1, that two columns of icon and text need. */
const MIN_TWO_COLUMN_WIDTH = 355;

export function useIsNarrowLayout(): boolean {
  return useWindowDimensions().width / useTextScales().interfaceScale < MIN_TWO_COLUMN_WIDTH;
}
