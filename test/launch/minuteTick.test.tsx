import * as nextPrayerModule from '../../src/domain/prayer/findNextPrayer';
import * as countdownModule from '../../src/screens/today/Countdown';
import * as prayerRowModule from '../../src/screens/today/PrayerRow';
import * as sunPathModule from '../../src/screens/today/SunPath';
import { renderApp } from '../renderApp';

const Countdown = jest.spyOn(countdownModule, 'Countdown');
const SunPath = jest.spyOn(sunPathModule, 'SunPath');
const PrayerRow = jest.spyOn(prayerRowModule, 'PrayerRow');
const findNextPrayer = jest.spyOn(nextPrayerModule, 'findNextPrayer');

/** Launches at 13:24 in Manchester, where Asr is at 13:56, and forgets the launch's calls. */
async function launchToday() {
  const app = await renderApp({ now: '2027-01-11T13:24:00Z' });
  jest.clearAllMocks();
  return app;
}

test('a new minute renders the countdown and the sun, but no prayer row', async () => {
  const app = await launchToday();

  await app.setNow('2027-01-11T13:25:00Z');

  expect(Countdown).toHaveBeenCalledTimes(1);
  expect(SunPath).toHaveBeenCalledTimes(1);
  expect(PrayerRow).not.toHaveBeenCalled();
});

test('a new minute calculates the next prayer once', async () => {
  const app = await launchToday();

  await app.setNow('2027-01-11T13:25:00Z');

  expect(findNextPrayer).toHaveBeenCalledTimes(1);
});

test('a tick within the minute does not render the countdown', async () => {
  const app = await launchToday();

  await app.setNow('2027-01-11T13:24:59Z');

  expect(Countdown).not.toHaveBeenCalled();
});

test('the minute in which a prayer begins renders the prayer rows', async () => {
  const app = await launchToday();

  await app.setNow('2027-01-11T13:56:00Z');

  expect(PrayerRow).toHaveBeenCalled();
});
