import type { ReactElement } from 'react';
import { CitySearchScreen } from '../../screens/location/CitySearchScreen';
import { LocationOptionsScreen } from '../../screens/location/LocationOptionsScreen';
import { PrayerDetailScreen } from '../../screens/prayer/PrayerDetailScreen';
import { SHEET_OPTIONS, Stack } from '../Stack';

export const todayRoutes: ReactElement = (
  <Stack.Group>
    <Stack.Screen name="PrayerDetail" component={PrayerDetailScreen} options={SHEET_OPTIONS} />
    <Stack.Screen
      name="LocationOptions"
      component={LocationOptionsScreen}
      options={SHEET_OPTIONS}
    />
    <Stack.Screen name="CitySearch" component={CitySearchScreen} />
  </Stack.Group>
);
