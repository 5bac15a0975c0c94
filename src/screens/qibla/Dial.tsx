import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Text } from '../../components/ui/Text';
import type { CompassReading } from '../../domain/qibla/types';
import { useLocale } from '../../hooks/useLocale';
import { DialFace } from './DialFace';
import { RING_RADIUS } from './dialGeometry';
import { DialRing } from './DialRing';
import { KaabaIcon } from './KaabaIcon';
import { UprightMarker } from './UprightMarker';

export interface DialProps {
  animatedHeading: SharedValue<number>;
  declination: number;
  bearing: number;
  status: CompassReading['status'];
  isNear: boolean;
}

const CARDINAL_POINTS = ['north', 'east', 'south', 'west'] as const;
const LABEL_RADIUS = 105;
const KAABA_SIZE = 44;

/** Layers for a square parent that centres its children. A new heading causes no render. */
export const Dial = memo(function DialLayers({
  animatedHeading,
  declination,
  bearing,
  status,
  isNear,
  scale,
}: DialProps & { scale: number }): ReactElement {
  const { t } = useTranslation();
  // The Arabic labels are whole words.
  const labelVariant = useLocale().language === 'ar' ? 'captionStrong' : 'subheading';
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
      {hasDirections && (
        <>
          {CARDINAL_POINTS.map((point, index) => (
            <UprightMarker
              key={point}
              bearing={index * 90}
              radius={LABEL_RADIUS * scale}
              rotation={rotation}
            >
              <Text
                variant={labelVariant}
                color={point === 'north' ? 'text' : 'textSecondary'}
                scale={scale}
              >
                {t(`qibla.dial.${point}`)}
              </Text>
            </UprightMarker>
          ))}
          <UprightMarker bearing={bearing} radius={RING_RADIUS * scale} rotation={rotation}>
            <KaabaIcon size={KAABA_SIZE * scale} />
          </UprightMarker>
        </>
      )}
    </>
  );
});
