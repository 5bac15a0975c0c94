import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { radii, textVariants, useColors } from '../../theme';
import { GradientBackground } from '../ui/GradientBackground';
import { StarOutline } from '../ui/StarOutline';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ArcRing } from './ArcRing';
import { BeadRing } from './BeadRing';
import { useIsShortWindow } from './useIsShortWindow';

interface CounterProps {
  count: number;
  /** Omitted for a free count. */
  target?: number;
  /** Replaces "of `target`" below the number. */
  caption?: string;
  variant?: keyof typeof DIMENSIONS;
  onPress(): void;
}

/** Diameters in points; `discRatio` and `fontRatio` are fractions of the diameter. */
const DIMENSIONS = {
  arc: { size: 132, shortSize: 96, discRatio: 0.81, fontRatio: 0.27 },
  smallBeads: { size: 240, shortSize: 196, discRatio: 0.77, fontRatio: 0.23 },
  beads: { size: 312, shortSize: 196, discRatio: 0.77, fontRatio: 0.23 },
};

/** The round tap counter of Program, Memorize and Tasbeeh. */
export function Counter({
  count,
  target,
  caption,
  variant = 'arc',
  onPress,
}: CounterProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { discRatio, fontRatio, ...sizes } = DIMENSIONS[variant];
  const size = useIsShortWindow() ? sizes.shortSize : sizes.size;
  const discSize = size * discRatio;
  const hasBeads = variant !== 'arc';
  const captionText = caption ?? (target ? t('tasbeeh.counter.ofTarget', { target }) : '');
  const valueText = caption
    ? `${count}${t('common.listSeparator')}${caption}`
    : `${count} ${captionText}`;
  return (
    <Touchable
      label={t('tasbeeh.counter.label', { value: valueText.trim() })}
      aria-live="polite"
      onPress={onPress}
      style={[styles.counter, { width: size, height: size }]}
    >
      <View style={[styles.disc, { width: discSize, height: discSize }]}>
        <GradientBackground gradient="day" hasLattice={false} />
      </View>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {hasBeads ? (
          <>
            <StarOutline
              center={size / 2}
              radius={discSize * 0.44}
              stroke={colors.onGradientFaint}
            />
            <BeadRing size={size} count={count} target={target} />
          </>
        ) : (
          <ArcRing size={size} fraction={target ? Math.min(count / target, 1) : 0} />
        )}
      </Svg>
      <Text
        variant="display"
        color="onGradient"
        scale={(size * fontRatio) / textVariants.display.fontSize}
      >
        {count}
      </Text>
      {captionText ? (
        <Text
          variant={size === DIMENSIONS.beads.size ? 'body' : 'caption'}
          color="onGradientSecondary"
          scale={1}
          style={styles.caption}
        >
          {captionText}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', borderRadius: radii.pill, overflow: 'hidden' },
  caption: { transform: [{ translateY: -6 }] },
});
