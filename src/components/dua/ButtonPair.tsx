import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { spacing } from '../../theme';
import { Button, type ButtonProps } from '../ui/Button';

interface ButtonPairProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** Two footer buttons of equal width. A narrow layout omits their icons. */
export function ButtonPair({ secondary, primary }: ButtonPairProps): ReactElement {
  const overrides = useIsNarrowLayout() ? { icon: undefined, isCompact: true } : {};
  return (
    <View style={styles.row}>
      <Button variant="outline" {...secondary} {...overrides} style={styles.button} />
      <Button {...primary} {...overrides} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
