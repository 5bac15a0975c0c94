import type { TFunction } from 'i18next';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SearchField } from '../../components/ui/SearchField';
import { getCountryName } from '../../content/cities/getCountryName';
import type { CityMatch } from '../../domain/location/types';
import type { Language } from '../../domain/preferences';
import { useLocale } from '../../hooks/useLocale';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { chooseCity } from '../../tasks/chooseCity';
import { SCREEN_PADDING, spacing } from '../../theme';
import { useCitySearch } from './useCitySearch';

const MAX_QUERY_LENGTH = 100;

function describeCity(t: TFunction, city: CityMatch, language: Language): string {
  const nearCity = city.nearCity && t('location.search.near', { city: city.nearCity });
  return [getCountryName(city.countryCode, language), city.region, nearCity]
    .filter(Boolean)
    .join(' · ');
}

export function CitySearchScreen({ navigation, route }: ScreenProps<'CitySearch'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const runtime = useRuntime();
  const [query, setQuery] = useState('');
  const matches = useDeferredValue(useCitySearch(query));
  const emptyKey = matches === null ? 'prompt' : 'noMatch';

  function selectCity(city: CityMatch): void {
    navigation.goBack();
    chooseCity(runtime, city, route.params.target);
  }

  return (
    <Screen header={<ScreenHeader title={t('location.chooseCity')} />}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('location.search.field')}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScrollBody automaticallyAdjustKeyboardInsets keyboardDismissMode="on-drag">
        {matches?.length ? (
          <ListCard>
            {matches.map((city, index) => (
              <ListRow
                key={index}
                icon="map-marker-outline"
                title={city.name}
                subtitle={describeCity(t, city, language)}
                trailing={null}
                onPress={() => selectCity(city)}
              />
            ))}
          </ListCard>
        ) : (
          <EmptyState
            icon={matches === null ? 'earth' : 'map-search-outline'}
            title={t(`location.search.${emptyKey}.title`)}
            message={t(`location.search.${emptyKey}.message`)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
});
