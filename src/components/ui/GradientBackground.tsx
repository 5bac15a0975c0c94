import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Pattern, Rect } from 'react-native-svg';
import { useServices } from '../../hooks/useRuntime';
import type { GradientProps } from '../../services/PlatformViews';
import { gradients, type GradientName } from '../../theme';
import { StarOutline } from './StarOutline';

interface GradientBackgroundProps {
  gradient: GradientName;
  orientation?: GradientProps['orientation'];
  hasLattice?: boolean;
}

const TILE_SIZE = 56;
const LATTICE_COLOR = 'rgba(255, 255, 255, 0.055)';

/** Fills its parent, which must clip it if it has rounded corners. */
export const GradientBackground = memo(function GradientBackgroundLayer({
  gradient,
  orientation = 'diagonal',
  hasLattice = true,
}: GradientBackgroundProps): ReactElement {
  const { Gradient } = useServices().views;
  const patternId = useId();
  const colors = gradients[gradient];
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.layer, { backgroundColor: colors[1] }]}
    >
      <Gradient colors={colors} orientation={orientation} />
      {hasLattice && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <Pattern
              id={patternId}
              width={TILE_SIZE}
              height={TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <StarOutline center={TILE_SIZE / 2} radius={TILE_SIZE / 2} stroke={LATTICE_COLOR} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
