import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, SCREEN_PADDING, spacing, useColors } from '../../theme';

interface StepSegmentsProps {
  stepIndex: number;
  stepCount: number;
}

/** Decorative: the header states the same position. */
export function StepSegments({ stepIndex, stepCount }: StepSegmentsProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: stepCount }, (_, index) => {
        const inactiveColor = index < stepIndex ? colors.gold : colors.border;
        const backgroundColor = index === stepIndex ? colors.primary : inactiveColor;
        return <View key={index} style={[styles.segment, { backgroundColor }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 3,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  segment: { flex: 1, height: 4, borderRadius: radii.pill },
});
