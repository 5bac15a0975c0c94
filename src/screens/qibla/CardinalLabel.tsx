import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Text } from '../../components/ui/Text';
import { RADIANS_PER_DEGREE } from '../../domain/location/angles';
import { useLocale } from '../../hooks/useLocale';

const CARDINAL_BEARINGS = { north: 0, east: 90, south: 180, west: 270 };
const LABEL_RADIUS = 105;

interface CardinalLabelProps {
  point: keyof typeof CARDINAL_BEARINGS;
  /** The dial's rotation in degrees, clockwise positive. */
  rotation: DerivedValue<number>;
  scale: number;
}

/** Follows the dial and stays upright. A translation, unlike `left`, is the same in both directions. */
export function CardinalLabel({ point, rotation, scale }: CardinalLabelProps): ReactElement {
  const { t } = useTranslation();
  const bearing = CARDINAL_BEARINGS[point];
  const radius = LABEL_RADIUS * scale;
  const positionStyle = useAnimatedStyle(() => {
    const angle = (bearing + rotation.get()) * RADIANS_PER_DEGREE;
    return {
      transform: [
        { translateX: radius * Math.sin(angle) },
        { translateY: -radius * Math.cos(angle) },
      ],
    };
  });
  return (
    <Animated.View style={[styles.label, positionStyle]}>
      <Text
        variant={useLocale().language === 'ar' ? 'label' : 'subheading'}
        color={point === 'north' ? 'text' : 'textSecondary'}
        scale={scale}
      >
        {t(`qibla.dial.${point}`)}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
