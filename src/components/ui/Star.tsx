import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { useColors, type ColorName } from '../../theme';
import { getStarPoints } from './starGeometry';

interface StarProps {
  size: number;
  color: ColorName;
  children?: ReactNode;
}

/** The filled eight-point star, with optional centred content. */
export function Star({ size, color, children }: StarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Polygon points={getStarPoints(size / 2, size / 2)} fill={colors[color]} />
      </Svg>
      <View>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
