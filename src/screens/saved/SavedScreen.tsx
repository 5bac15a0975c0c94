import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { DuaList } from '../../components/dua/DuaList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { findDua } from '../../content';
import { useRuntime } from '../../hooks/useRuntime';
import { hasSavedItem, restoreSavedDua, unsaveDua } from '../../tasks/savedItems';
import { NoSavedDuas } from './NoSavedDuas';
import { SavedRow } from './SavedRow';
import { UnreadableSavedDuas } from './UnreadableSavedDuas';
import { useListedItems } from './useListedItems';

export function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { value: savedItems, isLoaded } = useStore(runtime.records.savedItems);
  const listedItems = useListedItems(savedItems);
  const duas = listedItems.flatMap(({ duaId }) => findDua(duaId) ?? []);
  const savedCount = duas.filter(({ id }) => hasSavedItem(savedItems, id)).length;
  return (
    <Screen
      header={
        <ScreenHeader
          dismissal="close"
          title={t('library.saved.title')}
          subtitle={duas.length > 0 ? t('library.duaCount', { count: savedCount }) : undefined}
        />
      }
    >
      {duas.length === 0 && (isLoaded ? <NoSavedDuas /> : <UnreadableSavedDuas />)}
      {duas.length > 0 && (
        <DuaList
          data={duas}
          renderItem={({ item: dua }) => (
            <SavedRow
              dua={dua}
              isSaved={hasSavedItem(savedItems, dua.id)}
              onUnsave={() => unsaveDua(runtime, dua.id)}
              onRestore={() => restoreSavedDua(runtime, dua.id, listedItems)}
            />
          )}
        />
      )}
    </Screen>
  );
}
