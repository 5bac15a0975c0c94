import { screen } from '@testing-library/react-native';

/** The state of each mounted navigator, outermost first. */
function listNavigationStates() {
  return screen.UNSAFE_root.findAll(node => node.props.state?.routeNames !== undefined).map(
    node => node.props.state,
  );
}

/** Every route that the mounted navigators have registered. */
export function listRouteNames(): string[] {
  return [...new Set<string>(listNavigationStates().flatMap(state => state.routeNames))];
}

export function getFocusedRouteName(): string {
  const getName = ({ routes, index }) => routes[index].name;
  const states = listNavigationStates();
  const stackRouteName = getName(states[0]);
  return stackRouteName === 'Tabs'
    ? getName(states.find(state => state.type === 'tab'))
    : stackRouteName;
}
