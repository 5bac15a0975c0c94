import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useTabBarClearance';
import { createThemedStyles, SCREEN_PADDING, spacing, useIsDark } from '../../theme';

interface ScreenProps {
  header?: ReactNode;
  /** Controls fixed below the content, clear of the home bar. */
  footer?: ReactNode;
  /** A layer behind everything, such as `GradientBackground`. */
  background?: ReactNode;
  /** A `ScrollBody` or a list. */
  children: ReactNode;
}

function FocusedStatusBar(): ReactElement | null {
  const isDark = useIsDark();
  return useIsFocused() ? <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} /> : null;
}

export function Screen({ header, footer, background, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const paddingTop = Math.max(useSafeAreaInsets().top, spacing.sm);
  const paddingBottom = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop }]}>
      <FocusedStatusBar />
      {background}
      {header}
      {/* An edge-to-edge Android window is not resized. On iOS a list adjusts its own insets. */}
      <KeyboardAvoidingView
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={styles.body}
      >
        {children}
      </KeyboardAvoidingView>
      {footer ? <View style={[styles.footer, { paddingBottom }]}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md },
}));
