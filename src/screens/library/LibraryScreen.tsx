import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { TabHeader } from '../../components/ui/TabHeader';
import { MAX_QUERY_LENGTH } from '../../domain/search/limits';
import { SCREEN_PADDING, spacing } from '../../theme';
import { CategoryBrowser } from './CategoryBrowser';
import { SearchResults } from './SearchResults';
import { useDuaSearch } from './useDuaSearch';
import { useSearchText } from './useSearchText';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useSearchText();
  const result = useDuaSearch(searchText);
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.Library')}
          subtitle={t('library.subtitle')}
          actions={
            <IconButton
              icon="bookmark-outline"
              label={t('library.saved.title')}
              onPress={() => navigation.navigate('Saved')}
            />
          }
        />
      }
    >
      <View style={styles.field}>
        <SearchField
          label={t('library.search.field')}
          maxLength={MAX_QUERY_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {result?.duas.length ? (
        <SearchResults {...result} />
      ) : (
        <CategoryBrowser key={result ? 'noMatch' : 'browse'} hasNoMatch={result !== null} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
