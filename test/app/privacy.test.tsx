import { screen } from '@testing-library/react-native';
import { tapCounter } from '../counterQueries';
import { sampleLocations } from '../fakes/sampleLocations';
import { allReminders } from '../reminderSettings';
import { press, renderApp, settle, typeText } from '../renderApp';
import { routeLinks } from './appStates';

const NETWORK_APIS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const originalApis = Object.fromEntries(NETWORK_APIS.map(name => [name, globalThis[name]]));

afterEach(() => {
  Object.assign(globalThis, originalApis);
});

/** Uses location, reminders, weather, search, sharing and every route. */
async function tourApp() {
  const app = await renderApp({
    currentLocation: { ...sampleLocations.manchester, source: 'gps' },
    homeLocation: sampleLocations.london,
    settings: { reminders: allReminders, weatherMoments: true, backgroundWeather: true },
    arrange({ locationSource, reminderScheduler }) {
      locationSource.permission.state = 'granted';
      reminderScheduler.permission.state = 'granted';
    },
  });
  const openLink = (link: string) =>
    settle(() => app.services.reminderScheduler.pressNotification(link));

  for (const link of routeLinks) {
    await openLink(link);
    await openLink('Tabs/Today');
  }
  await press(/^Dhuhr/, 'checkbox');
  await openLink('Tabs/Library');
  await typeText(/^Search/, 'travel');
  await openLink('CitySearch?target=home');
  await typeText('City name', 'cairo');
  await press(/^Cairo, Egypt/);
  await openLink('ShareCard?duaId=on-waking');
  await press(/text/i);
  await openLink('Tasbeeh');
  await app.reopenAfter(() => app.services.backgroundTask.task());
  return app;
}

test('a tour of the app makes no network call', async () => {
  const networkApi = jest.fn();
  NETWORK_APIS.forEach(name => (globalThis[name] = networkApi));

  await tourApp();

  expect(networkApi).not.toHaveBeenCalled();
});

test('on the day after a tour, the storage holds nothing of its prayed mark', async () => {
  const app = await tourApp();
  const listPrayedMarkTexts = () =>
    [...app.services.storage.items.values()].filter(text => /"prayers":\["/.test(text));
  expect(listPrayedMarkTexts()).toHaveLength(1);

  await app.setNow('2027-01-12T00:00:00Z');

  expect(listPrayedMarkTexts()).toEqual([]);
  expect([...app.services.storage.items.values()].join()).not.toContain('2027-01-11');
});

test('counting tasbeeh after a tour changes nothing in the storage', async () => {
  const app = await tourApp();
  const itemsBefore = new Map(app.services.storage.items);

  await tapCounter(20);
  await app.reopenAfter();

  expect(screen.getByLabelText('Count, 20 of 33')).toBeOnTheScreen();
  expect(app.services.storage.items).toEqual(itemsBefore);
});
