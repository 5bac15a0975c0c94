import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useColors } from '../../theme';

export function KaabaIcon({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 44 44">
      <Circle cx={22} cy={22} r={22} fill={colors.inverseSurface} />
      <Rect x={11} y={11} width={22} height={22} rx={2} fill={colors.background} />
      <Rect x={11} y={16} width={22} height={3} fill={colors.gold} />
      <Rect x={24} y={24} width={4} height={7} fill={colors.gold} />
    </Svg>
  );
}
