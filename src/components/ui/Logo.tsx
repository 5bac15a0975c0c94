import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../theme';
import { StarOutline } from './StarOutline';

const SUN_PATH = 'M33 57a17 17 0 0 1 34 0z';
const HORIZON_PATH = 'M28 63h44M37 69.5h26';

/** A low sun inside the eight-point star, for use on a gradient. */
export function Logo({ size }: { size: number }): ReactElement {
  const { gold, onGradientGold } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <StarOutline center={50} radius={48} stroke={gold} strokeWidth={1.6} />
      <Path d={SUN_PATH} fill={onGradientGold} />
      <Path d={HORIZON_PATH} stroke={onGradientGold} strokeWidth={2.4} strokeLinecap="round" />
    </Svg>
  );
}
