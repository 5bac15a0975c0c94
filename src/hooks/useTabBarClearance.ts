import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme';

export const TAB_BAR_HEIGHT = 64;

/** The distance from the bottom of the window to a control that is anchored there. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

/** The bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + spacing.lg;
}
