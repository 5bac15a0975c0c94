import { sampleLocations } from '../../test/fakes/sampleLocations';
import { allPrayerReminders } from '../../test/reminderSettings';
import { startRuntime } from '../../test/startRuntime';
import { getRuntime } from './getRuntime';
import { requestNotificationPermission } from './requestNotificationPermission';
import { runBackgroundRefresh } from './runBackgroundRefresh';

const weatherScenario = {
  homeLocation: sampleLocations.cairo,
  settings: { weatherMoments: true, backgroundWeather: true },
};

/** Closes the app; each run is then a new headless process. */
async function closeApp(scenario) {
  const { services, scheduler, stop } = await startRuntime(scenario);
  stop();
  services.weatherSource.requests = [];
  function runHeadless(isoInstant, condition = null) {
    services.clock.setNow(Date.parse(isoInstant));
    services.weatherSource.condition = condition;
    return runBackgroundRefresh(getRuntime({ ...services }));
  }
  return { services, scheduler, runHeadless };
}

describe('reminders', () => {
  const scenario = { settings: { reminders: allPrayerReminders } };

  test('are refilled to six dates', async () => {
    const { scheduler, runHeadless } = await closeApp(scenario);

    await runHeadless('2027-01-15T22:00:00Z');

    expect(scheduler.pending.at(-1).id).toBe('2027-01-20-isha');
  });

  test('are left alone while a late alarm may still be delivered', async () => {
    const { scheduler, runHeadless } = await closeApp(scenario);

    await runHeadless('2027-01-11T14:05:00Z');

    expect(scheduler.pending[0].id).toBe('2027-01-11-asr');
  });

  test('register the background task as soon as permission is granted', async () => {
    const { runtime, services } = await startRuntime({
      ...scenario,
      arrange: fakes => (fakes.reminderScheduler.permission.state = 'requestable'),
    });

    await requestNotificationPermission(runtime);

    expect(services.backgroundTask.task).toEqual(expect.any(Function));
  });

  test('register the background task at launch', async () => {
    const { services } = await closeApp(scenario);

    expect(services.backgroundTask.task).toEqual(expect.any(Function));
  });
});

describe('background weather', () => {
  test('asks about home, not the current location', async () => {
    const { services, runHeadless } = await closeApp(weatherScenario);

    await runHeadless('2027-01-11T14:00:00Z', 'clear');

    expect(services.weatherSource.requests).toEqual([{ lat: 30.063, lon: 31.25 }]);
  });

  test('notifies once during a storm', async () => {
    const { scheduler, runHeadless } = await closeApp(weatherScenario);

    await runHeadless('2027-01-11T14:00:00Z', 'rain');
    await runHeadless('2027-01-11T18:00:00Z', 'thunder');
    await runHeadless('2027-01-11T18:30:00Z', 'clear');
    await runHeadless('2027-01-11T22:00:00Z', 'rain');

    expect(scheduler.displayed).toMatchObject([
      { title: 'It is raining at home', link: 'DuaDetail?duaId=when-it-rains' },
    ]);
  });

  test('notifies again for the next day’s rain', async () => {
    const { scheduler, runHeadless } = await closeApp(weatherScenario);

    await runHeadless('2027-01-11T14:00:00Z', 'rain');
    await runHeadless('2027-01-12T14:00:00Z', 'rain');

    expect(scheduler.displayed).toHaveLength(2);
  });

  test('is silent when the call fails', async () => {
    const { scheduler, runHeadless } = await closeApp(weatherScenario);

    await runHeadless('2027-01-11T14:00:00Z', null);

    expect(scheduler.displayed).toEqual([]);
  });

  describe.each([
    ['its switch is off', { settings: { weatherMoments: true } }],
    ['weather moments are off', { settings: { backgroundWeather: true } }],
    ['home is unset', { homeLocation: null }],
    [
      'notifications are blocked',
      { arrange: fakes => (fakes.reminderScheduler.permission.state = 'blocked') },
    ],
  ])('when %s', (_, change) => {
    test('makes no call', async () => {
      const { services, runHeadless } = await closeApp({ ...weatherScenario, ...change });

      await runHeadless('2027-01-11T14:00:00Z', 'rain');

      expect(services.weatherSource.requests).toEqual([]);
    });

    test('does not register the background task', async () => {
      const { services } = await closeApp({ ...weatherScenario, ...change });

      expect(services.backgroundTask.task).toBeNull();
    });
  });
});
