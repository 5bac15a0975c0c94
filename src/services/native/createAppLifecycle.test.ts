import { AppState } from 'react-native';
import { createAppLifecycle } from './createAppLifecycle';

function recordChanges(initialState, states) {
  AppState.currentState = initialState;
  const changes = [];
  createAppLifecycle().subscribe(isInForeground => changes.push(isInForeground));
  states.forEach(AppState.addEventListener.mock.lastCall[1]);
  return changes;
}

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('in the state %s, isInForeground is %s', (state, expected) => {
  AppState.currentState = state;
  expect(createAppLifecycle().isInForeground()).toBe(expected);
});

test('a system overlay is not a change', () => {
  expect(recordChanges('active', ['inactive', 'active'])).toEqual([]);
});

test('leaving and returning are reported once each', () => {
  expect(recordChanges('active', ['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('the first activation after a background launch is reported', () => {
  expect(recordChanges('background', ['active'])).toEqual([true]);
});
