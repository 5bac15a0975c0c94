import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollBody } from '../ui/ScrollBody';
import { OpenLibraryButton } from './OpenLibraryButton';

/** Shown for a route whose dua or category id is not in the library. */
export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.tabs.Library')} />}>
      <ScrollBody>
        <EmptyState
          icon="book-search-outline"
          title={t('library.notFound.title')}
          message={t('library.notFound.message')}
        >
          <OpenLibraryButton />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
