import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollBody } from '../ui/ScrollBody';

/** Shown for a route parameter that names no content. */
export function UnavailableScreen({ area }: { area: 'programs' | 'memorize' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t(`${area}.title`)} />}>
      <ScrollBody>
        <EmptyState
          icon="book-search-outline"
          title={t(`${area}.unavailable.title`)}
          message={t(`${area}.unavailable.message`)}
        />
      </ScrollBody>
    </Screen>
  );
}
