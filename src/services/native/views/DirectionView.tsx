import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DirectionViewProps } from '../../PlatformViews';

export function DirectionView({
  direction,
  isFlexible,
  children,
}: DirectionViewProps): ReactElement {
  return <View style={[isFlexible && styles.flexible, { direction }]}>{children}</View>;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
