import Geolocation from '@react-native-community/geolocation';
import { requestFix } from './requestFix.android';

jest.mock('@react-native-community/geolocation', () => ({ getCurrentPosition: jest.fn() }));

const FIX = { coords: { latitude: 21.4, longitude: 39.8 } };

function startRequest() {
  const fix = requestFix(10_000, 120_000);
  const [network, gps] = Geolocation.getCurrentPosition.mock.calls.map(
    ([emitFix, emitError, options]) => ({ emitFix, emitError, options }),
  );
  return { fix, network, gps };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('gives both providers the whole timeout and a finite maximum age', () => {
  const { network, gps } = startRequest();
  expect([network.options, gps.options]).toEqual([
    { enableHighAccuracy: false, timeout: 10_000, maximumAge: 120_000 },
    { enableHighAccuracy: true, timeout: 10_000, maximumAge: 120_000 },
  ]);
});

test('resolves from GPS while the network provider is silent', async () => {
  const { fix, gps } = startRequest();
  gps.emitFix(FIX);
  expect(await fix).toBe(FIX);
});

test('resolves from the network provider when only approximate location is granted', async () => {
  const { fix, network, gps } = startRequest();
  gps.emitError({ code: 2, message: 'No location provider available.' });
  network.emitFix(FIX);
  expect(await fix).toBe(FIX);
});

test('rejects as soon as both providers fail', async () => {
  const { fix, network, gps } = startRequest();
  network.emitError({ code: 2, message: 'No location provider available.' });
  gps.emitError({ code: 2, message: 'No location provider available.' });
  await expect(fix).rejects.toThrow('No location provider');
});

test('rejects at the timeout when the library never calls back', async () => {
  const { fix } = startRequest();
  jest.advanceTimersByTime(10_000);
  await expect(fix).rejects.toThrow('10000 ms');
});
