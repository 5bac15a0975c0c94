import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLocale } from '../hooks/useLocale';
import { useRuntime } from '../hooks/useRuntime';
import { useColors, useIsDark, useReduceMotion } from '../theme';
import { BannerLayer } from './BannerLayer';
import { openLink } from './openLink';
import { libraryRoutes } from './routes/libraryRoutes';
import { onboardingRoutes } from './routes/onboardingRoutes';
import { practiceRoutes } from './routes/practiceRoutes';
import { qiblaRoutes } from './routes/qiblaRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { todayRoutes } from './routes/todayRoutes';
import { Stack } from './Stack';
import { TabNavigator } from './TabNavigator';

function useNavigationTheme(): Theme {
  const { background } = useColors();
  const dark = useIsDark();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }),
    [dark, background],
  );
}

function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <BannerLayer />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const { records, services } = useRuntime();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  // Settings that could not be read may belong to a returning user, so first launch is not shown.
  const isFirstLaunch = useStore(records.settings, s => s.isLoaded && !s.value.onboarded);
  const animation = useReduceMotion() ? 'none' : 'default';

  useEffect(() => {
    if (isReady && !isFirstLaunch) {
      return services.reminderScheduler.subscribeToPresses(link => openLink(navigationRef, link));
    }
  }, [isReady, isFirstLaunch, services, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      direction={useLocale().direction}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation }}
        screenLayout={renderScreenLayout}
      >
        {isFirstLaunch ? (
          onboardingRoutes
        ) : (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {todayRoutes}
            {qiblaRoutes}
            {libraryRoutes}
            {practiceRoutes}
            {settingsRoutes}
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
