import notifee from '@notifee/react-native';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { render, screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import LinearGradient from 'react-native-linear-gradient';
import { getTimeZone } from 'react-native-localize';
import { createNativeServices } from './createNativeServices';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-localize', () => require('react-native-localize/mock/jest'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-background-fetch', () => ({}));
jest.mock('react-native-compass-heading', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-view-shot', () => ({}));

beforeEach(() => jest.clearAllMocks());

test('registers the background event handler before any component renders', () => {
  createNativeServices();
  expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
});

test('stores data in the database named aseel', async () => {
  await createNativeServices().storage.setItem('settings', '{}');
  expect(await createAsyncStorage('aseel').getItem('settings')).toBe('{}');
});

test('reads the time zone from the system on each call', () => {
  const { device } = createNativeServices();
  getTimeZone.mockReturnValueOnce('Europe/London').mockReturnValueOnce('Asia/Dubai');
  expect([device.getTimeZone(), device.getTimeZone()]).toEqual(['Europe/London', 'Asia/Dubai']);
});

test('lists language codes without their regions', () => {
  expect(createNativeServices().device.getLanguageCodes()).toEqual(['en', 'fr']);
});

test.each([
  ['tick', 'impactLight'],
  ['success', 'notificationSuccess'],
])('the %s haptic is %s, also in silent ringer mode', (kind, expectedType) => {
  createNativeServices().haptics.trigger(kind);
  expect(trigger).toHaveBeenCalledWith(expectedType, { ignoreAndroidSystemSettings: true });
});

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('setKeepAwake(%s) sets the wake lock', (shouldKeepAwake, expectedFunction) => {
  createNativeServices().screenWakeLock.setKeepAwake(shouldKeepAwake);
  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('DirectionView sets the Yoga direction', () => {
  const { DirectionView } = createNativeServices().views;
  render(<DirectionView direction="rtl" isFlexible />);
  expect(screen.root).toHaveStyle({ direction: 'rtl', flex: 1 });
});

test('a diagonal Gradient runs from the top left to the bottom right', () => {
  const { Gradient } = createNativeServices().views;
  render(<Gradient colors={['#2E6F59', '#1D3A33']} orientation="diagonal" />);
  expect(screen.UNSAFE_getByType(LinearGradient).props).toMatchObject({
    start: { x: expect.closeTo(0), y: 0 },
    end: { x: 1, y: 1 },
  });
});

test.each(['diagonal', 'vertical'] as const)(
  'a %s Gradient does not start at (0, 0), which iOS ignores',
  orientation => {
    const { Gradient } = createNativeServices().views;
    render(<Gradient colors={['#2E6F59', '#1D3A33']} orientation={orientation} />);
    expect(screen.UNSAFE_getByType(LinearGradient).props.start).not.toEqual({ x: 0, y: 0 });
  },
);
