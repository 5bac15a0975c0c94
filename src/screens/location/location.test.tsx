import { screen } from '@testing-library/react-native';
import { sampleLocations } from '../../../test/fakes/sampleLocations';
import { press, renderApp, settle, typeText } from '../../../test/renderApp';

const { cairo } = sampleLocations;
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

  test('names the country and state in Arabic', async () => {
    await renderApp({ link, settings: { language: 'ar' } });

    await typeText('اسم المدينة', 'springfield');

    expect(screen.getByText('الولايات المتحدة · إلينوي')).toBeOnTheScreen();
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

test('the location sheet switches back to home', async () => {
  const app = await renderApp({ homeLocation: cairo, link: 'LocationOptions?target=current' });

  await press(/^Use home/);

  expect(app.readRecord('currentLocation').label).toBe('Cairo');
});
