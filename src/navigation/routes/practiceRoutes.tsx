import type { ReactElement } from 'react';
import { MemorizeScreen } from '../../screens/memorize/MemorizeScreen';
import { ProgramScreen } from '../../screens/programs/ProgramScreen';
import { TasbeehScreen } from '../../screens/tasbeeh/TasbeehScreen';
import { Stack } from '../Stack';

/** The iOS back gesture would compete with swiping between steps. */
const PROGRAM_OPTIONS = { gestureEnabled: false };

export const practiceRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Program" component={ProgramScreen} options={PROGRAM_OPTIONS} />
    <Stack.Screen name="Memorize" component={MemorizeScreen} />
    <Stack.Screen name="Tasbeeh" component={TasbeehScreen} />
  </Stack.Group>
);
