import { MINUTE_MS } from '../time/units';
import { getClockTime, getLocalDate } from '../time/zone';
import { calculatePrayerDay } from './calculatePrayerDay';
import { PRAYERS } from './types';

const CAIRO = { lat: 30.0444, lon: 31.2357, tz: 'Africa/Cairo' };
const LONDON = { lat: 51.5074, lon: -0.1278, tz: 'Europe/London' };
const MAKKAH = { lat: 21.4225, lon: 39.8262, tz: 'Asia/Riyadh' };
const NEW_YORK = { lat: 40.7128, lon: -74.006, tz: 'America/New_York' };
const LAPLAND = { lat: 66.72, lon: 17.72, tz: 'Europe/Stockholm' };

function calculateDay(localDate, location, overrides = {}) {
  return calculatePrayerDay(localDate, location, {
    method: 'MuslimWorldLeague',
    asr: 'standard',
    highLat: 'middleOfTheNight',
    ...overrides,
  });
}

describe('dates and zones', () => {
  test.each([
    ['2023-04-27', '11:54'],
    ['2023-04-28', '12:54'],
  ])("Cairo's Dhuhr on %s, at the start of daylight saving time, is %s", (localDate, expected) => {
    const { times } = calculateDay(localDate, CAIRO, { method: 'Egyptian' });
    expect(getClockTime(times.dhuhr, CAIRO.tz)).toBe(expected);
  });

  test.each([
    { lat: -43.95, lon: -176.55, tz: 'Pacific/Chatham' },
    { lat: -13.83, lon: -171.77, tz: 'Pacific/Apia' },
    { lat: 1.87, lon: -157.43, tz: 'Pacific/Kiritimati' },
    { lat: -16.8, lon: -180, tz: 'Pacific/Fiji' },
    { lat: -16.8, lon: 180, tz: 'Pacific/Fiji' },
    { lat: 52.9, lon: 173.2, tz: 'America/Adak' },
  ])('Dhuhr falls on the requested date at $lon in $tz', location => {
    expect(getLocalDate(calculateDay('2027-01-06', location).times.dhuhr, location.tz)).toBe(
      '2027-01-06',
    );
  });

  test.each([
    { lat: 91, lon: 0 },
    { lat: 0, lon: -181 },
    { lat: NaN, lon: 0 },
  ])('rejects the coordinates $lat, $lon', coordinates => {
    expect(() => calculateDay('2027-01-06', { ...coordinates, tz: 'UTC' })).toThrow(RangeError);
  });
});

describe('Isha by interval', () => {
  test.each([
    ['UmmAlQura', '2027-02-07', 90],
    ['UmmAlQura', '2027-02-08', 120],
    ['UmmAlQura', '2027-03-08', 120],
    ['UmmAlQura', '2027-03-09', 90],
    ['Qatar', '2027-02-20', 90],
    ['Portugal', '2027-02-20', 77],
  ])('%s on %s is %i minutes after Maghrib', (method, localDate, expected) => {
    const { times } = calculateDay(localDate, MAKKAH, { method });
    expect((times.isha - times.maghrib) / MINUTE_MS).toBe(expected);
  });
});

describe('high latitudes', () => {
  test('a polar day marks every time but Dhuhr as estimated', () => {
    expect(calculateDay('2027-06-21', LAPLAND).estimatedTimes).toEqual([
      'fajr',
      'sunrise',
      'asr',
      'maghrib',
      'isha',
    ]);
  });

  test.each([
    ['2027-06-21', ['fajr', 'isha']],
    ['2027-01-15', []],
  ])('London on %s estimates %j', (localDate, expected) => {
    expect(calculateDay(localDate, LONDON).estimatedTimes).toEqual(expected);
  });

  test('the middle of the night can make Isha equal to the next Fajr', () => {
    const { times, nextFajr } = calculateDay('2027-06-10', LONDON);
    expect(times.isha).toBe(nextFajr);
  });

  test.each([
    ['seventhOfTheNight', 1 / 7],
    ['twilightAngle', 17 / 60],
  ])('%s puts Isha at its portion of the night', (highLat, portion) => {
    const { times } = calculateDay('2027-06-21', LONDON, { highLat });
    const night = calculateDay('2027-06-22', LONDON).times.sunrise - times.maghrib;
    expect(Math.abs(times.isha - times.maghrib - night * portion)).toBeLessThan(1.5 * MINUTE_MS);
  });

  test('the rule does not apply below 48° while the angle is reached', () => {
    expect(calculateDay('2027-06-21', NEW_YORK, { highLat: 'seventhOfTheNight' })).toEqual(
      calculateDay('2027-06-21', NEW_YORK),
    );
  });

  test('the rule applies below 48° when the angle is not reached', () => {
    const location = { lat: 47.6, lon: -122.3, tz: 'America/Los_Angeles' };
    expect(calculateDay('2027-06-21', location, { method: 'Singapore' }).estimatedTimes).toContain(
      'fajr',
    );
  });

  test('the Moonsighting Committee limits twilight to a seventh of the night in the far south', () => {
    const location = { lat: -62, lon: -58.9, tz: 'America/Punta_Arenas' };
    const { times, sunset } = calculateDay('2027-12-21', location, {
      method: 'MoonsightingCommittee',
    });
    const night = calculateDay('2027-12-22', location).times.sunrise - sunset;
    expect(Math.abs(times.isha - sunset - night / 7)).toBeLessThan(1.5 * MINUTE_MS);
  });

  test('Isha stays hours after sunset when the Sun only just reaches its angle', () => {
    const location = { lat: 65.65866766, lon: -21.43448604, tz: 'Atlantic/Reykjavik' };
    const { times, sunset } = calculateDay('2027-09-04', location);
    expect(times.maghrib).toBe(sunset);
    expect((times.isha - sunset) / MINUTE_MS).toBeGreaterThan(200);
  });
});

describe('corrections', () => {
  const { times } = calculateDay('2027-01-15', CAIRO);

  test.each(PRAYERS)('a correction of %s moves only that prayer', prayer => {
    const corrected = calculateDay('2027-01-15', CAIRO, { corrections: { [prayer]: -7 } });
    expect(corrected.times).toEqual({ ...times, [prayer]: times[prayer] - 7 * MINUTE_MS });
  });

  test.each([
    [90, 30],
    [-90, -30],
    [NaN, 0],
  ])('a correction of %d counts as %d minutes', (dhuhr, expected) => {
    const corrected = calculateDay('2027-01-15', CAIRO, { corrections: { dhuhr } });
    expect((corrected.times.dhuhr - times.dhuhr) / MINUTE_MS).toBe(expected);
  });

  test('a later Fajr stops before sunrise', () => {
    const day = calculateDay('2027-06-21', LAPLAND, { corrections: { fajr: 30 } });
    expect(day.times.fajr).toBe(day.times.sunrise - MINUTE_MS);
  });

  test('an earlier Isha stops after Maghrib and does not move it', () => {
    const day = calculateDay('2027-06-21', LAPLAND, { corrections: { isha: -30 } });
    expect([day.times.maghrib, day.times.isha]).toEqual([day.sunset, day.sunset + MINUTE_MS]);
  });

  test('Isha is no later than the next corrected Fajr', () => {
    const overrides = { corrections: { fajr: -10, isha: 10 } };
    expect(calculateDay('2027-06-10', LONDON, overrides).times.isha).toBe(
      calculateDay('2027-06-11', LONDON, overrides).times.fajr,
    );
  });
});
