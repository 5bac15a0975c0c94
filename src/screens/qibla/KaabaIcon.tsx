import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../theme';

const OUTLINE_PATH = 'M22 9l12 4v17l-12 5-12-5V13z';
const ROOF_PATH = 'M22 9l12 4-12 4-12-4z';
const BAND_AND_DOOR_PATH = 'M10 16.5l12 4.2 12-4.2v2.6l-12 4.3-12-4.3zM26.5 25l3.5-1.3v6l-3.5 1.4z';

export function KaabaIcon({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44">
      <Circle cx={22} cy={22} r={22} fill={colors.inverseSurface} />
      <Path d={OUTLINE_PATH} fill={colors.background} />
      <Path d={ROOF_PATH} fill={colors.primaryFaint} />
      <Path d={BAND_AND_DOOR_PATH} fill={colors.gold} />
    </Svg>
  );
}
