import { MINUTE_MS } from '../time/units';
import { getLocalDate, toInstant } from '../time/zone';
import { calculatePrayerDay } from './calculatePrayerDay';
import { findNextPrayer } from './findNextPrayer';

const LONDON = { lat: 51.5074, lon: -0.1278, tz: 'Europe/London' };
const REYKJAVIK = { lat: 64.1466, lon: -21.9426, tz: 'Atlantic/Reykjavik' };
const APIA = { lat: -13.83, lon: -171.77, tz: 'Pacific/Apia' };
const SETTINGS = { method: 'MuslimWorldLeague', asr: 'standard', highLat: 'middleOfTheNight' };

const winter = calculatePrayerDay('2027-01-15', LONDON, SETTINGS).times;
// Isha is after midnight and equal to the next Fajr.
const summer = calculatePrayerDay('2027-06-10', LONDON, SETTINGS).times;

describe('findNextPrayer', () => {
  test.each([
    ['Fajr', winter.fajr, 'dhuhr', '2027-01-15'],
    ['the instant before Dhuhr', winter.dhuhr - 1, 'dhuhr', '2027-01-15'],
    ['Dhuhr', winter.dhuhr, 'asr', '2027-01-15'],
    ['Isha', winter.isha, 'fajr', '2027-01-16'],
    [
      '23:00 with Isha after midnight',
      toInstant('2027-06-10', '23:00', LONDON.tz),
      'isha',
      '2027-06-10',
    ],
    ["15 minutes before yesterday's Isha", summer.isha - 15 * MINUTE_MS, 'isha', '2027-06-10'],
  ])('at %s', (_, now, prayer, localDate) => {
    expect(findNextPrayer(now, LONDON, SETTINGS)).toMatchObject({ prayer, localDate });
  });

  test('finds a Maghrib after midnight', () => {
    const next = findNextPrayer(
      toInstant('2027-06-22', '00:00', REYKJAVIK.tz),
      REYKJAVIK,
      SETTINGS,
    );
    expect(next).toMatchObject({ prayer: 'maghrib', localDate: '2027-06-21' });
  });

  test('crosses a date that the zone skips', () => {
    const { time } = findNextPrayer(toInstant('2011-12-29', '23:30', APIA.tz), APIA, SETTINGS);
    expect(getLocalDate(time, APIA.tz)).toBe('2011-12-31');
  });
});
