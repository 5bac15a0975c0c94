import { useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SearchField } from '../../components/ui/SearchField';
import type { CityMatch } from '../../domain/location/types';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/types';
import { chooseCity } from '../../tasks/chooseCity';
import { SCREEN_PADDING, spacing } from '../../theme';
import { CityResults } from './CityResults';
import { useCitySearch } from './useCitySearch';

const MAX_QUERY_LENGTH = 100;

export function CitySearchScreen({ navigation, route }: ScreenProps<'CitySearch'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [query, setQuery] = useState('');
  // The typed character, the search and the rows each take a task of their own.
  const matches = useDeferredValue(useCitySearch(useDeferredValue(query)));
  const { target } = route.params;
  const selectCity = useCallback(
    (city: CityMatch) => {
      navigation.goBack();
      chooseCity(runtime, city, target);
    },
    [navigation, runtime, target],
  );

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
        <CityResults matches={matches} onSelect={selectCity} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_PADDING, paddingBottom: spacing.sm },
});
