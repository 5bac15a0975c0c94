import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useRuntime';
import { createThemedStyles, spacing, useReduceMotion } from '../../theme';
import { Card } from './Card';
import { DoubleTapGuard } from './DoubleTapGuard';
import { Text } from './Text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's back button. */
  onDismiss(): void;
  /** The buttons. */
  children: ReactNode;
}

/** A themed modal question, shown while it is mounted and its screen has focus. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const { DirectionView } = useServices().views;
  return (
    <Modal
      visible={useIsFocused()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReduceMotion() ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <DirectionView direction={useLocale().direction} isFlexible>
        <ScrollView style={styles.scrim} contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <Text role="heading" variant="heading" isCentered>
              {title}
            </Text>
            {message ? (
              <Text color="textSecondary" isCentered>
                {message}
              </Text>
            ) : null}
            <View style={styles.actions}>{children}</View>
          </Card>
        </ScrollView>
        <DoubleTapGuard />
      </DirectionView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
  card: { gap: spacing.sm, padding: spacing.xl },
  actions: { gap: spacing.sm, marginTop: spacing.md },
}));
