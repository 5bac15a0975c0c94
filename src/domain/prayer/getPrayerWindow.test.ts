import { calculatePrayerDay } from './calculatePrayerDay';
import { getPrayerWindow } from './getPrayerWindow';

const TEHRAN = { lat: 35.69, lon: 51.39, tz: 'Asia/Tehran' };

function calculateDay(overrides = {}) {
  const settings = { method: 'Karachi', asr: 'hanafi', highLat: 'twilightAngle', ...overrides };
  return calculatePrayerDay('2027-04-01', TEHRAN, settings);
}

const day = calculateDay();

test.each([
  ['fajr', day.times.sunrise],
  ['dhuhr', day.times.asr],
  ['asr', day.times.maghrib],
  ['maghrib', day.times.isha],
  ['isha', day.nextFajr],
])('%s lasts until the following time', (prayer, end) => {
  expect(getPrayerWindow(day, prayer)).toEqual({ start: day.times[prayer], end });
});

test.each([{ corrections: { maghrib: 20 } }, { method: 'Tehran' }, { method: 'Turkey' }])(
  'Asr ends at sunset when %j delays Maghrib',
  overrides => {
    expect(getPrayerWindow(calculateDay(overrides), 'asr').end).toBe(day.times.maghrib);
  },
);

test('Asr ends at a Maghrib that is corrected to before sunset', () => {
  const correctedDay = calculateDay({ corrections: { maghrib: -5 } });
  expect(getPrayerWindow(correctedDay, 'asr').end).toBe(correctedDay.times.maghrib);
});
