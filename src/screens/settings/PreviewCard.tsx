import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GradientCard } from '../../components/ui/GradientCard';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme';

interface PreviewCardProps {
  caption: string;
  children: ReactNode;
}

/** Shows the result of the selected option. */
export function PreviewCard({ caption, children }: PreviewCardProps): ReactElement {
  return (
    <GradientCard gradient="day" accessible aria-live="polite" style={styles.card}>
      <Text variant="secondary" color="onGradientSecondary" isCentered>
        {caption}
      </Text>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
