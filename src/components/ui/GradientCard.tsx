import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, type GradientName } from '../../theme';
import { GradientBackground } from './GradientBackground';

export const GRADIENT_CARD_PADDING = 20;

interface GradientCardProps extends ViewProps {
  gradient: GradientName;
}

export function GradientCard({
  gradient,
  style,
  children,
  ...props
}: GradientCardProps): ReactElement {
  return (
    <View {...props} style={[styles.card, style]}>
      <GradientBackground gradient={gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: GRADIENT_CARD_PADDING, borderRadius: radii.xl, overflow: 'hidden' },
});
