import { screen } from '@testing-library/react-native';
import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { press, renderApp, settle } from '../../../test/renderApp';
import { FIX_TIMEOUT_MS } from '../../tasks/readGpsLocation';

const { london, dubai } = sampleLocations;
const countPrayerRows = () => screen.queryAllByRole('checkbox').length;

describe('the prayer sheet after travel', () => {
  const scenario = { link: 'PrayerDetail?prayer=asr', currentLocation: london, timeZone: dubai.tz };

  test('shows no window while a fix is awaited', async () => {
    await renderApp({
      ...scenario,
      currentLocation: { ...london, source: 'gps' },
      arrange({ locationSource }) {
        locationSource.permission.state = 'granted';
        locationSource.delayMs = 10_000;
      },
    });

    expect(screen.queryByText('Begins')).toBeNull();
  });

  test('says whose time its window is in', async () => {
    await renderApp(scenario);

    expect(screen.getByText(/London/)).toBeOnTheScreen();
  });
});

test('a city kept after travel is not replaced by a fix that was under way', async () => {
  const app = await renderApp({
    link: 'Qibla',
    currentLocation: london,
    timeZone: dubai.tz,
    arrange: ({ locationSource }) => (locationSource.delayMs = 10_000),
  });
  await press('Allow location');
  await press('I am still in London');

  await settle(undefined, 10_000);

  expect(app.readRecord('currentLocation').label).toBe('London');
});

describe('travel with a GPS location', () => {
  async function flyToDubai(changeSource = () => {}) {
    const app = await renderApp({
      currentLocation: { ...london, source: 'gps', acceptedAt: Date.parse('2027-01-11T13:24:00Z') },
    });
    const { device, locationSource } = app.services;
    await app.reopenAfter(() => {
      device.timeZone = dubai.tz;
      locationSource.permission.state = 'granted';
      locationSource.position = dubai;
      changeSource(locationSource);
    });
    return app;
  }

  test('shows the new city’s times on foreground', async () => {
    await flyToDubai();

    expect(screen.getByText('Dubai')).toBeOnTheScreen();
  });

  test('keeps the last label and hides the times while it waits', async () => {
    await flyToDubai(source => (source.delayMs = 5000));

    expect(screen.getAllByText(/^(London|Locating…)$/)).toHaveLength(2);
    expect(countPrayerRows()).toBe(0);
  });

  test('stores no fix that arrives after the data is erased', async () => {
    const app = await flyToDubai(source => (source.delayMs = 10_000));
    const { storage } = app.services;
    const clearStorage = storage.clear;
    storage.clear = () => new Promise(resolve => setTimeout(resolve, 100)).then(clearStorage);
    await press('Settings');
    await press(/^Erase my data/);
    await press('Erase everything');

    await settle(undefined, 10_000);

    expect(app.readRecord('currentLocation')).toBeUndefined();
  });

  test('ends the wait at the timeout with the last times under their name', async () => {
    await flyToDubai(source => (source.delayMs = 10 * FIX_TIMEOUT_MS));

    await settle(undefined, FIX_TIMEOUT_MS);

    expect(screen.getByText('These are the times for London, in London time.')).toBeOnTheScreen();
    expect(countPrayerRows()).toBe(5);
  });

  test('recovers with Try again', async () => {
    const app = await flyToDubai(source => (source.position = null));
    app.services.locationSource.position = dubai;

    await press('Try again');

    expect(screen.getByText('Dubai')).toBeOnTheScreen();
  });

  test('does not wait for ever when daylight saving makes the offsets differ', async () => {
    const phoenix = {
      ...london,
      tz: 'America/Phoenix',
      deviceTz: 'America/Phoenix',
      source: 'gps',
    };
    const app = await renderApp({
      now: '2027-03-14T08:59:00Z',
      timeZone: 'America/Denver',
      currentLocation: { ...phoenix, acceptedAt: Date.parse('2027-03-14T08:59:00Z') },
    });

    await app.setNow('2027-03-14T09:00:00Z');

    expect(screen.getByText('Your new position was not found')).toBeOnTheScreen();
  });

  test('never prompts by itself', async () => {
    const app = await flyToDubai(source => (source.permission.state = 'requestable'));

    expect(app.services.locationSource.permission.promptCount).toBe(0);
  });

  test('ends the wait on a fresh fix that is still in the old zone', async () => {
    await flyToDubai(source => (source.position = london));

    expect(screen.getByText('Times are in London time, not your phone’s.')).toBeOnTheScreen();
  });
});

describe('travel with a chosen city', () => {
  async function changeZoneWhileOpen() {
    const app = await renderApp({ currentLocation: london });
    app.services.device.timeZone = dubai.tz;
    await app.setNow('2027-01-11T13:24:01Z');
    return app;
  }

  test('asks on the next tick whether to keep the city, with its times in view', async () => {
    await changeZoneWhileOpen();

    expect(screen.getByText('Keep London?')).toBeOnTheScreen();
    expect(countPrayerRows()).toBe(5);
  });

  test('asks only once', async () => {
    const app = await changeZoneWhileOpen();

    await press('Keep city');
    await app.restart();

    expect(screen.queryByText('Keep London?')).toBeNull();
  });
});
