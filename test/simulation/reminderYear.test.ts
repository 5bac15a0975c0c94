import fc from 'fast-check';
import moment from 'moment-timezone';
import { calculatePrayerDay } from '../../src/domain/prayer/calculatePrayerDay';
import { PRAYERS } from '../../src/domain/prayer/types';
import { createScenario, readStoredRecord } from '../createScenario';
import { sampleLocations } from '../fakes/sampleLocations';
import { allReminders } from '../reminderSettings';
import { flushTasks, launchRuntime } from '../startRuntime';

const START = Date.parse('2027-01-01T00:00:00Z');
const MINUTE_MS = 60_000;
const OFFSET_MINUTES = 10;
const CALCULATION = { method: 'MuslimWorldLeague', asr: 'standard', highLat: 'middleOfTheNight' };
const { manchester, newYork, cairo, apia, honolulu, auckland, tromso } = sampleLocations;

const createRareEvent = (arbitrary, weight) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(null), weight });

const dayArbitrary = fc.record({
  launchMinute: fc.integer({ min: 0, max: 1439 }),
  isColdStart: fc.boolean(),
  destination: createRareEvent(
    fc.constantFrom(manchester, newYork, cairo, apia, honolulu, auckland, tromso),
    12,
  ),
  isPermissionRevoked: createRareEvent(fc.constant(true), 20),
  isSchedulerFailing: createRareEvent(fc.constant(true), 20),
});

/** Sorted `id@instant` strings, from moment's own calendar rather than the app's planner. */
function listExpectedReminders(now, location) {
  const reminders = [-1, 0, 1, 2, 3, 4, 5].flatMap(dayOffset => {
    const date = moment.tz(now, location.tz).hour(12).add(dayOffset, 'days').format('YYYY-MM-DD');
    const { times } = calculatePrayerDay(date, location, CALCULATION);
    return [
      ...PRAYERS.map(prayer => [`${date}-${prayer}`, times[prayer] - OFFSET_MINUTES * MINUTE_MS]),
      [`${date}-morning`, moment.tz(`${date} 07:00`, location.tz).valueOf()],
      [`${date}-evening`, moment.tz(`${date} 17:30`, location.tz).valueOf()],
    ];
  });
  return reminders
    .filter(([, fireAt]) => fireAt > now)
    .map(([id, fireAt]) => `${id}@${fireAt}`)
    .sort();
}

const describeSchedule = reminders => reminders.map(({ id, fireAt }) => `${id}@${fireAt}`).sort();

test.each([1, 2, 3])(
  'a year of launches, flights and failures keeps the schedule exact (seed %i)',
  async seed => {
    jest.useFakeTimers();
    const services = createScenario({
      now: new Date(START).toISOString(),
      currentLocation: { ...manchester, source: 'gps' },
      settings: { reminders: { ...allReminders, offsetMin: OFFSET_MINUTES } },
    });
    const { reminderScheduler: scheduler, locationSource, lifecycle } = services;
    locationSource.permission.state = 'granted';
    let app = await launchRuntime(services);
    let location = manchester;

    for (const [dayIndex, day] of fc.sample(dayArbitrary, { seed, numRuns: 365 }).entries()) {
      const now = START + (dayIndex * 1440 + day.launchMinute) * MINUTE_MS + 20_000;
      lifecycle.setInForeground(false);
      location = day.destination ?? location;
      services.clock.setNow(now);
      services.device.timeZone = location.tz;
      locationSource.position = location;
      scheduler.permission.state = day.isPermissionRevoked ? 'blocked' : 'granted';
      scheduler.isFailing = Boolean(day.isSchedulerFailing);
      if (day.isColdStart) {
        app.stop();
        app = await launchRuntime(services);
      }
      lifecycle.setInForeground(true);
      await flushTasks();

      const canSchedule = !day.isPermissionRevoked && !day.isSchedulerFailing;
      const expected = canSchedule ? listExpectedReminders(now, location) : [];
      expect({
        dayIndex,
        pending: describeSchedule(scheduler.pending),
        stored: describeSchedule(readStoredRecord(services, 'scheduledReminders') ?? []),
      }).toEqual({ dayIndex, pending: expected, stored: expected });
    }
  },
);
