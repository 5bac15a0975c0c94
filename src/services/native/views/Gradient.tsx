import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../PlatformViews';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { diagonal: { x: 1, y: 1 }, vertical: { x: 0, y: 1 } };

export function Gradient({ colors, orientation }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[...colors]}
      start={START_POINT}
      end={END_POINTS[orientation]}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
