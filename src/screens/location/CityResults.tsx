import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { getCountryName } from '../../content/cities/getCountryName';
import type { CityMatch } from '../../domain/location/types';
import type { Language } from '../../domain/preferences';
import { useLocale } from '../../hooks/useLocale';

interface CityResultsProps {
  /** Null while the query is blank. */
  matches: CityMatch[] | null;
  onSelect(city: CityMatch): void;
}

function describeCity(t: TFunction, city: CityMatch, language: Language): string {
  const nearCity = city.nearCity && t('location.search.near', { city: city.nearCity });
  return [getCountryName(city.countryCode, language), city.region?.[language], nearCity]
    .filter(Boolean)
    .join(' · ');
}

/** Memoised, so that a keystroke's own render skips the rows. */
export const CityResults = memo(function CityResultList({
  matches,
  onSelect,
}: CityResultsProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  if (!matches?.length) {
    const emptyKey = matches === null ? 'prompt' : 'noMatch';
    return (
      <EmptyState
        icon={matches === null ? 'earth' : 'map-search-outline'}
        title={t(`location.search.${emptyKey}.title`)}
        message={t(`location.search.${emptyKey}.message`)}
      />
    );
  }
  return (
    <ListCard>
      {matches.map((city, index) => (
        <ListRow
          key={index}
          icon="map-marker-outline"
          title={city.name}
          subtitle={describeCity(t, city, language)}
          trailing={null}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListCard>
  );
});
