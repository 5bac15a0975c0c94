import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { RADIANS_PER_DEGREE } from '../../domain/location/angles';

interface UprightMarkerProps {
  bearing: number;
  /** Points from the centre of the dial. */
  radius: number;
  /** The dial's rotation in degrees, clockwise positive. */
  rotation: DerivedValue<number>;
  children: ReactNode;
}

/** Follows the dial without rotating. A translation does not mirror in a right-to-left layout. */
export function UprightMarker({
  bearing,
  radius,
  rotation,
  children,
}: UprightMarkerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => {
    const angle = (bearing + rotation.get()) * RADIANS_PER_DEGREE;
    return {
      transform: [
        { translateX: radius * Math.sin(angle) },
        { translateY: -radius * Math.cos(angle) },
      ],
    };
  });
  return <Animated.View style={[styles.marker, positionStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ marker: { position: 'absolute' } });
