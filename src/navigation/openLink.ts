import {
  CommonActions,
  getStateFromPath,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { SHEET_OPTIONS } from './Stack';

type Navigation = Pick<NavigationContainerRef<object>, 'dispatch' | 'getCurrentOptions'>;

/** Opens `link` (see tasks/links.ts), reusing its route if that is already open. */
export function openLink(navigation: Navigation, link: string): void {
  const options: NativeStackNavigationOptions | undefined = navigation.getCurrentOptions();
  // iOS presents every route above a sheet as a modal.
  if (options?.presentation === SHEET_OPTIONS.presentation) {
    navigation.dispatch(CommonActions.goBack());
  }
  const route = getStateFromPath(link)?.routes[0];
  const tabName = route?.state?.routes[0]?.name;
  const params = tabName ? { screen: tabName } : route?.params;
  navigation.dispatch(CommonActions.navigate(route?.name ?? 'Tabs', params, { pop: true }));
}
