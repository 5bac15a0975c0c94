import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Star } from './Star';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Actions or an ayah, below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.emblem}>
        <Star size={100} color="primaryTint">
          <Icon name={icon} size={38} />
        </Star>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.content}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, padding: spacing.sm },
  emblem: { alignItems: 'center', marginVertical: spacing.sm },
  content: { gap: spacing.md, marginTop: spacing.md },
});
