import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useBottomInset, useTabBarClearance } from '../../hooks/useTabBarClearance';
import { SCREEN_PADDING, spacing } from '../../theme';

interface ScrollBodyProps extends ScrollViewProps {
  /** What the end of the content must scroll clear of. */
  clears?: 'homeBar' | 'tabBar' | 'footer';
  ref?: Ref<ScrollView>;
}

/** A screen's scrolling column of cards. */
export function ScrollBody({
  clears = 'homeBar',
  contentContainerStyle,
  ...props
}: ScrollBodyProps): ReactElement {
  const clearances = {
    homeBar: useBottomInset(),
    tabBar: useTabBarClearance(),
    footer: spacing.sm,
  };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: clearances[clears] },
        contentContainerStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: spacing.xs,
  },
});
