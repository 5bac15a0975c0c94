import { screen } from '@testing-library/react-native';
import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { press, renderApp, settle, typeText } from '../../../test/renderApp';
import { FIX_TIMEOUT_MS } from '../../tasks/readGpsLocation';

const { london, dubai, cairo } = sampleLocations;
const countPrayerRows = () => screen.queryAllByRole('checkbox').length;

function renderWithoutLocation(changeSource = () => {}) {
  return renderApp({ currentLocation: null, arrange: fakes => changeSource(fakes.locationSource) });
}

describe('without a location', () => {
  test('Today asks for one', async () => {
    await renderWithoutLocation();

    expect(screen.getByText('Set location to see times')).toBeOnTheScreen();
  });

  test('Allow location shows the times under the nearest city', async () => {
    await renderWithoutLocation();

    await press('Allow location');

    expect([screen.getByText('Manchester'), countPrayerRows()]).toEqual([expect.anything(), 5]);
  });

  test('a fix far from any city has a general label', async () => {
    await renderWithoutLocation(source => (source.position = { lat: 50, lon: -30 }));

    await press('Allow location');

    expect(screen.getByText('Your location')).toBeOnTheScreen();
  });

  test('a geocoder that never answers does not hold back the times', async () => {
    await renderApp({
      currentLocation: null,
      arrange: ({ geocoder }) => (geocoder.reverse = () => new Promise(() => {})),
    });

    await press('Allow location');
    await settle(undefined, 3000);

    expect(countPrayerRows()).toBe(5);
  });

  test('a refusal is explained', async () => {
    await renderWithoutLocation(source => (source.permission.answer = 'requestable'));

    await press('Allow location');

    expect(screen.getByText(/^Location was not allowed/)).toBeOnTheScreen();
  });

  test('a permission granted in the system settings is used on return', async () => {
    const app = await renderWithoutLocation(source => (source.permission.state = 'blocked'));
    await press('Allow location');
    await press('Open phone settings');

    await app.reopenAfter(() => (app.services.locationSource.permission.state = 'granted'));

    expect(countPrayerRows()).toBe(5);
  });

  test('a city chosen during a slow fix is not replaced by it', async () => {
    const app = await renderWithoutLocation(source => (source.delayMs = 10_000));
    await press('Allow location');
    await press('Choose city');
    await typeText('City name', 'cairo');
    await press(/^Cairo, Egypt/);

    await settle(undefined, 10_000);

    expect(app.readRecord('currentLocation').label).toBe('Cairo');
  });
});

describe('city search', () => {
  const link = 'CitySearch?target=current';

  test('says when nothing matches', async () => {
    await renderApp({ link });

    await typeText('City name', 'qqqq');

    expect(screen.getByText('No city found')).toBeOnTheScreen();
  });

  test('tells namesakes apart', async () => {
    await renderApp({ link });

    await typeText('City name', 'springfield');

    expect(screen.getByText('United States · Illinois')).toBeOnTheScreen();
  });

  test('a chosen city also becomes home when home is unset', async () => {
    const app = await renderApp({ link });

    await typeText('City name', ' ISTANBUL ');
    await press(/^Istanbul/);

    expect(app.readRecord('homeLocation')).toMatchObject({
      label: 'Istanbul',
      tz: 'Europe/Istanbul',
    });
  });

  test('a chosen city leaves an existing home', async () => {
    const app = await renderApp({ link, homeLocation: cairo });

    await typeText('City name', 'sao paulo');
    await press(/^São Paulo, Brazil$/);

    expect(app.readRecord('homeLocation').label).toBe('Cairo');
  });
});

describe('the location sheet', () => {
  const link = 'LocationOptions?target=home';
  const delayFix = ({ locationSource }) => (locationSource.delayMs = 10_000);

  test('a home city chosen during a slow fix is not replaced by it', async () => {
    const app = await renderApp({ link, arrange: delayFix });
    await press(/^Use my/);
    await press(/^Choose city/);
    await typeText('City name', 'cairo');
    await press(/^Cairo, Egypt/);

    await settle(undefined, 10_000);

    expect(app.readRecord('homeLocation').label).toBe('Cairo');
  });

  test('a second press during a request does not request the permission again', async () => {
    const { services } = await renderApp({ link, arrange: delayFix });
    const requestPermission = jest.spyOn(services.locationSource, 'requestPermission');

    await press(/^Use my/);
    await press(/^Locating/);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  test('a refusal is no longer shown after a grant in the system settings', async () => {
    const app = await renderApp({
      link,
      arrange: ({ locationSource }) => (locationSource.permission.state = 'blocked'),
    });
    await press(/^Use my/);
    await press('Open phone settings');

    await app.reopenAfter(() => (app.services.locationSource.permission.state = 'granted'));

    expect(screen.queryByText('Open phone settings')).toBeNull();
  });
});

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

test('the location sheet switches back to home', async () => {
  const app = await renderApp({ homeLocation: cairo, link: 'LocationOptions?target=current' });

  await press(/^Use home/);

  expect(app.readRecord('currentLocation').label).toBe('Cairo');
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
