import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useColors, type ColorName } from '../../theme';

interface ProgressBarProps {
  /** Clamped to 0 to 1. */
  fraction: number;
  trackColor?: ColorName;
}

/** Decorative: nearby text must state the same progress. */
export function ProgressBar({ fraction, trackColor = 'border' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.min(Math.max(fraction, 0), 1) * 100;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.gold }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radii.pill } });
