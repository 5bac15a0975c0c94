import Geolocation from '@react-native-community/geolocation';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { mockAndroidPlatform } from '../../../../test/native/mockAndroidPlatform';
import { createLocationSource } from './createLocationSource';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const TIMEOUT_MS = 10_000;

function createFix(latitude, ageMs = 0) {
  return { coords: { latitude, longitude: 39.8 }, timestamp: Date.now() - ageMs };
}

async function startRequest() {
  const position = createLocationSource().getCurrentPosition(TIMEOUT_MS);
  await jest.advanceTimersByTimeAsync(0);
  const [emitFix, emitError] = Geolocation.watchPosition.mock.lastCall;
  return { position, emitFix, emitError };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('configures the library never to prompt or to run in the background', () => {
  createLocationSource();
  expect(Geolocation.setRNConfiguration).toHaveBeenCalledWith({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
});

test('requests approximate and precise location together on Android', async () => {
  mockAndroidPlatform();
  await createLocationSource().requestPermission();
  expect(requestMultiple).toHaveBeenCalledWith([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ]);
});

test('rejects without a prompt when permission is missing', async () => {
  checkMultiple.mockResolvedValueOnce({ 'ios.permission.LOCATION_WHEN_IN_USE': 'denied' });
  await expect(createLocationSource().getCurrentPosition(TIMEOUT_MS)).rejects.toThrow(
    'requestable',
  );
  expect(requestMultiple).not.toHaveBeenCalled();
});

describe('on iOS', () => {
  test('skips a cached fix from before a journey', async () => {
    const { position, emitFix } = await startRequest();
    emitFix(createFix(51.5, 6 * 3_600_000));
    emitFix(createFix(21.4));
    expect(await position).toEqual({ lat: 21.4, lon: 39.8 });
  });

  test('stops watching after the first fresh fix', async () => {
    const { emitFix } = await startRequest();
    emitFix(createFix(21.4));
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  test('keeps waiting after a transient error', async () => {
    const { position, emitFix, emitError } = await startRequest();
    emitError({ code: 2, PERMISSION_DENIED: 1, message: 'Unavailable' });
    emitFix(createFix(21.4));
    expect(await position).toMatchObject({ lat: 21.4 });
  });

  test('rejects when permission is revoked during the request', async () => {
    const { position, emitError } = await startRequest();
    emitError({ code: 1, PERMISSION_DENIED: 1, message: 'Denied' });
    await expect(position).rejects.toThrow('Denied');
  });

  test('rejects and stops watching at the timeout', async () => {
    const { position } = await startRequest();
    jest.advanceTimersByTime(TIMEOUT_MS);
    await expect(position).rejects.toThrow('10000 ms');
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });
});
