import { calculatePrayerDay } from '../../src/domain/prayer/calculatePrayerDay';
import {
  ASR_METHODS,
  type AsrMethod,
  type PrayerDay,
  TIME_NAMES,
  type TimeName,
} from '../../src/domain/prayer/types';
import { MINUTE_MS } from '../../src/domain/time/units';
import { getLocalDate } from '../../src/domain/time/zone';
import type { CheckResult, SolarEventDay, SolarEventName, SolarEvents } from './referenceTypes';
import { summarizeErrors } from './summarizeErrors';

const TOLERANCE_MINUTES = 2;

/** Leaves out an event that is within about 2° of not occurring, where a rule may replace it. */
function listComparableEvents(day: SolarEventDay, asr: AsrMethod): [TimeName, SolarEventName][] {
  const hasDaylight = day.transitAltitude >= 2;
  const events: [TimeName, SolarEventName, boolean][] = [
    ['fajr', 'dawn18', hasDaylight && day.lowestAltitude <= -20.5],
    ['sunrise', 'sunrise', hasDaylight && day.lowestAltitude <= -2.5],
    ['dhuhr', 'transit', true],
    ['asr', asr === 'hanafi' ? 'asr2' : 'asr1', hasDaylight && day.lowestAltitude <= -2.5],
    ['maghrib', 'sunset', hasDaylight && day.lowestAltitude <= -2.5],
    ['isha', 'dusk17', hasDaylight && day.lowestAltitude <= -19.5],
  ];
  return events.filter(([, , isComparable]) => isComparable).map(([name, event]) => [name, event]);
}

function isOrdered({ times, nextFajr }: PrayerDay): boolean {
  const instants = TIME_NAMES.map(name => times[name]);
  return (
    instants.slice(1).every((instant, index) => instant > instants[index]) && times.isha <= nextFajr
  );
}

/** Compares the Muslim World League's times, whose Dhuhr is one minute after the transit. */
export function checkSolarEvents({ locations }: SolarEvents): CheckResult {
  const errors: number[] = [];
  const failures: string[] = [];
  const cases = locations.flatMap(location =>
    location.days.flatMap(day => ASR_METHODS.map(asr => ({ location, day, asr }))),
  );
  for (const { location, day, asr } of cases) {
    const { latitude: lat, longitude: lon, timeZone: tz } = location;
    const prayerDay = calculatePrayerDay(
      day.date,
      { lat, lon, tz },
      { method: 'MuslimWorldLeague', asr, highLat: 'middleOfTheNight' },
    );
    const label = `${location.name} ${day.date} (${asr} Asr)`;
    if (!isOrdered(prayerDay) || getLocalDate(prayerDay.times.dhuhr, tz) !== day.date) {
      failures.push(`${label}: times are out of order or on another date`);
    }
    for (const [name, event] of listComparableEvents(day, asr)) {
      const expected = Date.parse(day[event] ?? '') + (name === 'dhuhr' ? MINUTE_MS : 0);
      const error = Math.abs(prayerDay.times[name] - expected) / MINUTE_MS;
      errors.push(error);
      if (!(error <= TOLERANCE_MINUTES)) {
        failures.push(`${label} ${name}: error of ${error.toFixed(2)} min`);
      }
    }
  }
  return {
    name: `Solar events at ${locations.length} locations`,
    summary: summarizeErrors(errors),
    failures,
  };
}
