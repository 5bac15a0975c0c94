import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_PADDING, spacing } from '../../theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  /** `IconButton`s. */
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1, paddingStart: spacing.xs },
});
