import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme';

export function Footnote({ children }: { children: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { marginHorizontal: spacing.xs } });
