import type { ReactElement } from 'react';
import { QiblaScreen } from '../../screens/qibla/QiblaScreen';
import { TimetableScreen } from '../../screens/timetable/TimetableScreen';
import { colorsByScheme } from '../../theme';
import { Stack } from '../Stack';

/** Without it, the light theme's background would show behind the screen during a transition. */
const QIBLA_OPTIONS = { contentStyle: { backgroundColor: colorsByScheme.dark.background } };

export const qiblaRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="Qibla" component={QiblaScreen} options={QIBLA_OPTIONS} />
    <Stack.Screen name="Timetable" component={TimetableScreen} />
  </Stack.Group>
);
