import CompassHeading from 'react-native-compass-heading';
import { createHeadingSource } from './createHeadingSource';

jest.mock('react-native-compass-heading', () => ({ start: jest.fn(), stop: jest.fn() }));

function subscribeToCompass() {
  const listener = { onSample: jest.fn(), onUnavailable: jest.fn() };
  const unsubscribe = createHeadingSource().subscribe(listener);
  const [headingFilter, emitEvent] = CompassHeading.start.mock.lastCall;
  return { listener, unsubscribe, headingFilter, emitEvent };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('disables the heading filter so that a still phone emits', () => {
  expect(subscribeToCompass().headingFilter).toBe(-1);
});

test.each([
  [
    { heading: 71, accuracy: 12 },
    { magneticHeading: 71, accuracyDegrees: 12 },
  ],
  [
    { heading: 71, accuracy: -1 },
    { magneticHeading: 71, accuracyDegrees: null },
  ],
  [
    { heading: -1, accuracy: 12 },
    { magneticHeading: 0, accuracyDegrees: null },
  ],
])('reports %j as %j', (event, expectedSample) => {
  const { listener, emitEvent } = subscribeToCompass();
  emitEvent(event);
  expect(listener.onSample).toHaveBeenCalledWith(expectedSample);
});

test('reports a silent compass as unavailable', () => {
  const { listener } = subscribeToCompass();
  jest.runAllTimers();
  expect(listener.onUnavailable).toHaveBeenCalledTimes(1);
});

test('does not time out after a sample', () => {
  const { listener, emitEvent } = subscribeToCompass();
  emitEvent({ heading: 71, accuracy: 12 });
  jest.runAllTimers();
  expect(listener.onUnavailable).not.toHaveBeenCalled();
});

test('stops the compass and the timeout on unsubscribe', () => {
  subscribeToCompass().unsubscribe();
  expect(CompassHeading.stop).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});
