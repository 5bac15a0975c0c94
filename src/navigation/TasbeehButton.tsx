import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { GradientBackground } from '../components/ui/GradientBackground';
import { Touchable } from '../components/ui/Touchable';
import { TAB_BAR_HEIGHT } from '../hooks/useTabBarClearance';
import { radii, shadows, useColors } from '../theme';

const BEAD_COUNT = 11;
const BEAD_CENTERS = Array.from({ length: BEAD_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / BEAD_COUNT;
  return { cx: 32 + 12 * Math.sin(angle), cy: 28 + 12 * Math.cos(angle) };
});
const TASSEL_PATH = 'M32 42l3.2 9h-6.4z';

export function TasbeehButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { onGold } = useColors();
  return (
    <Touchable label={t('common.tasbeeh')} onPress={onPress} style={styles.button}>
      <View style={styles.clip}>
        <GradientBackground gradient="gold" hasLattice={false} />
        <Svg viewBox="0 0 64 64" style={StyleSheet.absoluteFill}>
          {BEAD_CENTERS.map((center, index) => (
            <Circle key={index} {...center} r={2.7} fill={onGold} />
          ))}
          <Path d={TASSEL_PATH} fill={onGold} />
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TAB_BAR_HEIGHT, borderRadius: radii.pill, boxShadow: shadows.floating },
  clip: { flex: 1, borderRadius: radii.pill, overflow: 'hidden' },
});
