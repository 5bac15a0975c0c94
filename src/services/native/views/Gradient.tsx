import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../../PlatformViews';

/** On iOS the library treats a `start` of (0, 0) as unset, and draws from (0.5, 0). */
const AXES = {
  diagonal: { start: { x: 0.001, y: 0 }, end: { x: 1, y: 1 } },
  vertical: { start: { x: 0.5, y: 0 }, end: { x: 0.5, y: 1 } },
};

export function Gradient({ colors, orientation }: GradientProps): ReactElement {
  return (
    <LinearGradient
      colors={[...colors]}
      {...AXES[orientation]}
      pointerEvents="none"
      style={StyleSheet.absoluteFill}
    />
  );
}
