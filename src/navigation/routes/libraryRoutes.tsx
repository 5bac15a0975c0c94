import type { ReactElement } from 'react';
import { DuaDetailScreen } from '../../screens/dua/DuaDetailScreen';
import { ReaderOptionsScreen } from '../../screens/dua/ReaderOptionsScreen';
import { CategoryScreen } from '../../screens/library/CategoryScreen';
import { NamesProvenanceScreen } from '../../screens/names/NamesProvenanceScreen';
import { NamesScreen } from '../../screens/names/NamesScreen';
import { SavedScreen } from '../../screens/saved/SavedScreen';
import { ShareCardScreen } from '../../screens/share/ShareCardScreen';
import { SHEET_OPTIONS, Stack } from '../Stack';

export const libraryRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Category" component={CategoryScreen} />
    <Stack.Screen name="DuaDetail" component={DuaDetailScreen} />
    <Stack.Screen name="ReaderOptions" component={ReaderOptionsScreen} options={SHEET_OPTIONS} />
    <Stack.Screen name="ShareCard" component={ShareCardScreen} />
    <Stack.Screen name="Saved" component={SavedScreen} />
    <Stack.Screen name="Names" component={NamesScreen} />
    <Stack.Screen
      name="NamesProvenance"
      component={NamesProvenanceScreen}
      options={SHEET_OPTIONS}
    />
  </Stack.Group>
);
