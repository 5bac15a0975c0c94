import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { CompassReading } from '../../domain/qibla/types';
import { CardinalLabel } from './CardinalLabel';
import { DialFace } from './DialFace';
import { DialRing } from './DialRing';

export interface DialProps {
  animatedHeading: SharedValue<number>;
  declination: number;
  bearing: number;
  status: CompassReading['status'];
  isNear: boolean;
}

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;

/** Layers for a square parent that centres its children. No heading renders them again. */
export const Dial = memo(function DialLayers({
  animatedHeading,
  declination,
  bearing,
  status,
  isNear,
  scale,
}: DialProps & { scale: number }): ReactElement {
  const rotation = useDerivedValue(() =>
    status === 'working' ? -(animatedHeading.get() + declination) : 0,
  );
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotation.get()}deg` }],
  }));
  // While calibrating, a direction on the dial could be mistaken for a reading.
  const hasDirections = status !== 'calibrating';
  return (
    <>
      <DialRing isNear={isNear} />
      <Animated.View testID="compass-dial" style={[StyleSheet.absoluteFill, rotationStyle]}>
        <DialFace bearing={hasDirections ? bearing : null} />
      </Animated.View>
      {hasDirections &&
        CARDINAL_POINTS.map(point => (
          <CardinalLabel key={point} point={point} rotation={rotation} scale={scale} />
        ))}
    </>
  );
});
