import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { Note } from '../../components/ui/Note';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { getDivineNameList } from '../../content';
import { useBottomInset } from '../../hooks/useTabBarClearance';
import type { ScreenProps } from '../../navigation/types';
import { SCREEN_PADDING, spacing } from '../../theme';
import { NameRow } from './NameRow';

export function NamesScreen({ navigation }: ScreenProps<'Names'>): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset();
  const { names } = getDivineNameList();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('names.title')}
          action={
            <IconButton
              icon="information-outline"
              label={t('names.provenance.open')}
              onPress={() => navigation.navigate('NamesProvenance')}
            />
          }
        />
      }
    >
      <FlashList
        data={names}
        keyExtractor={name => String(name.index)}
        renderItem={({ item, index }) => (
          <NameRow name={item} isFirst={index === 0} isLast={index === names.length - 1} />
        )}
        ListHeaderComponent={
          <View style={styles.note}>
            <Note
              icon="book-open-variant"
              title={t('names.provenance.title')}
              message={t('names.provenance.summary')}
            />
          </View>
        }
        contentContainerStyle={{ ...styles.content, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING },
  note: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
