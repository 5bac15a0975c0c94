import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { Dua } from '../../content/types';
import { useBottomInset, useTabBarClearance } from '../../hooks/useTabBarClearance';
import { SCREEN_PADDING, spacing } from '../../theme';

interface DuaListProps extends FlashListProps<Dua> {
  ref?: Ref<FlashListRef<Dua>>;
  /** What the last row must scroll clear of. */
  clears?: 'homeBar' | 'tabBar';
}

/** Anchoring on a visible row would scroll a new set of results away from its best match. */
const NO_SCROLL_ANCHORING = { disabled: true };

function getDuaId(dua: Dua): string {
  return dua.id;
}

/**
 * A virtualised list of `DuaRow`s. Never change `data` in a transition or deferred render:
 * FlashList mutates its state while rendering, so an interrupted render leaves rows without items.
 */
export function DuaList({ clears = 'homeBar', ...props }: DuaListProps): ReactElement {
  const clearances = { homeBar: useBottomInset(), tabBar: useTabBarClearance() };
  return (
    <FlashList
      keyExtractor={getDuaId}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      contentContainerStyle={{ ...styles.content, paddingBottom: clearances[clears] }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs },
});
