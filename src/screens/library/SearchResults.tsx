import type { FlashListRef } from '@shopify/flash-list';
import { memo, useDeferredValue, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DuaList } from '../../components/dua/DuaList';
import { DuaRow } from '../../components/dua/DuaRow';
import { LiveRegion } from '../../components/ui/LiveRegion';
import { SectionTitle } from '../../components/ui/SectionTitle';
import type { Dua } from '../../content/types';
import { spacing } from '../../theme';
import type { SearchResult } from './useDuaSearch';
import { useGradualRows } from './useGradualRows';

/** Memoised, so that a keystroke's own render skips the list. */
export const SearchResults = memo(function SearchResultList({
  query,
  duas,
}: SearchResult): ReactElement {
  const { t } = useTranslation();
  // Deferred, so that a row that stays in the results is not rendered with the new ones.
  const highlightedQuery = useDeferredValue(query);
  const listRef = useRef<FlashListRef<Dua>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);
  return (
    <DuaList
      ref={listRef}
      clears="tabBar"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      data={useGradualRows(duas)}
      renderItem={({ item }) => <DuaRow dua={item} query={highlightedQuery} />}
      ListHeaderComponent={
        <LiveRegion style={styles.count}>
          <SectionTitle>{t('library.duaCount', { count: duas.length })}</SectionTitle>
        </LiveRegion>
      }
    />
  );
});

const styles = StyleSheet.create({ count: { paddingBottom: spacing.md } });
