import { useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useColors } from '../../theme';
import { DIAL_CENTER, DIAL_VIEW_BOX, RING_RADIUS } from './dialGeometry';

/** The fixed disc behind the dial, which glows near the Qibla. It fills its parent. */
export function DialRing({ isNear }: { isNear: boolean }): ReactElement {
  const colors = useColors();
  const glowId = useId();
  return (
    <Svg width="100%" height="100%" viewBox={DIAL_VIEW_BOX} style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={RING_RADIUS / DIAL_CENTER} stopColor={colors.gold} stopOpacity={0.24} />
          <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {isNear && (
        <Circle cx={DIAL_CENTER} cy={DIAL_CENTER} r={DIAL_CENTER} fill={`url(#${glowId})`} />
      )}
      <Circle
        cx={DIAL_CENTER}
        cy={DIAL_CENTER}
        r={RING_RADIUS}
        fill={colors.background}
        stroke={isNear ? colors.gold : colors.primaryFaint}
        strokeWidth={2}
      />
    </Svg>
  );
}
