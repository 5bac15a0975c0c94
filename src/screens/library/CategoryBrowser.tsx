import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Deferred } from '../../components/ui/Deferred';
import { EmptyState } from '../../components/ui/EmptyState';
import { LiveRegion } from '../../components/ui/LiveRegion';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { CategorySection } from './CategorySection';
import { NamesCard } from './NamesCard';

interface CategoryBrowserProps {
  /** Shows that a search found nothing, in place of the entry to the 99 Names. */
  hasNoMatch: boolean;
}

/** Memoised, so that a keystroke's own render skips the tiles. */
export const CategoryBrowser = memo(function CategorySections({
  hasNoMatch,
}: CategoryBrowserProps): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollBody
      ref={scrollRef}
      clears="tabBar"
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
    >
      {hasNoMatch ? (
        <LiveRegion>
          <EmptyState
            icon="magnify"
            title={t('library.search.noMatch.title')}
            message={t('library.search.noMatch.message')}
          />
        </LiveRegion>
      ) : (
        <NamesCard />
      )}
      <CategorySection group="daily" />
      <CategorySection group="worship" />
      <Deferred>
        <CategorySection group="occasions" />
        <CategorySection group="general" />
      </Deferred>
    </ScrollBody>
  );
});
