import { CommonActions, getStateFromPath, type NavigationAction } from '@react-navigation/native';

/** The action that opens `link` (see tasks/links.ts), reusing its route if that is already open. */
export function createLinkAction(link: string): NavigationAction {
  const route = getStateFromPath(link)?.routes[0];
  const tabName = route?.state?.routes[0]?.name;
  const params = tabName ? { screen: tabName } : route?.params;
  return CommonActions.navigate(route?.name ?? 'Tabs', params, { pop: true });
}
