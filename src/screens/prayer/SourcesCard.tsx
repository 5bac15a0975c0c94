import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/ui/Icon';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import type { PrayerRakah } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { formatSourceRef } from '../../i18n/formatSourceRef';

export function SourcesCard({ guides }: { guides: PrayerRakah[] }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const books = new Map(
    guides.flatMap(guide => guide.sources).map(source => [source.book, source]),
  );
  const hadithRefs = [...new Set(guides.flatMap(guide => guide.hadithRefs))];
  return (
    <ListCard>
      {[...books.values()].map(source => (
        <ListRow
          key={source.book}
          leading={<Icon name="book-open-variant" color="goldText" />}
          title={localize(source, 'book')}
          subtitle={localize(source, 'author')}
        />
      ))}
      {hadithRefs.length > 0 && (
        <ListRow
          leading={<Icon name="script-text-outline" color="goldText" />}
          title={t('prayer.detail.hadith')}
          subtitle={hadithRefs.map(ref => formatSourceRef(t, ref)).join('\n')}
        />
      )}
    </ListCard>
  );
}
