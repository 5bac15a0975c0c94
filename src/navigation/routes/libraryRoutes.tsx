import type { ReactElement } from 'react';
import { ReaderOptionsScreen } from '../../screens/dua/ReaderOptionsScreen';
import { SHEET_OPTIONS, Stack } from '../Stack';

export const libraryRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="ReaderOptions" component={ReaderOptionsScreen} options={SHEET_OPTIONS} />
  </Stack.Group>
);
