import type { ReactElement } from 'react';
import { CitySearchScreen } from '../../screens/location/CitySearchScreen';
import { LocationStepScreen } from '../../screens/onboarding/LocationStepScreen';
import { MethodStepScreen } from '../../screens/onboarding/MethodStepScreen';
import { SchoolStepScreen } from '../../screens/onboarding/SchoolStepScreen';
import { WelcomeScreen } from '../../screens/onboarding/WelcomeScreen';
import { Stack } from '../Stack';

export const onboardingRoutes: ReactElement = (
  <Stack.Group navigationKey="onboarding">
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="SchoolStep" component={SchoolStepScreen} />
    <Stack.Screen name="MethodStep" component={MethodStepScreen} />
    <Stack.Screen name="LocationStep" component={LocationStepScreen} />
    <Stack.Screen name="CitySearch" component={CitySearchScreen} />
  </Stack.Group>
);
