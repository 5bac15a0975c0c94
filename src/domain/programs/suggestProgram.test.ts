import { suggestProgramByClock, suggestProgramByPrayerTimes } from './suggestProgram';

const parseTime = clockTime => Date.parse(`2027-01-11T${clockTime}Z`);
const times = {
  fajr: parseTime('06:00'),
  sunrise: parseTime('08:00'),
  dhuhr: parseTime('12:00'),
  asr: parseTime('14:00'),
  maghrib: parseTime('16:00'),
  isha: parseTime('18:00'),
};

test.each([
  ['03:59', 'sleep'],
  ['04:00', 'waking'],
  ['06:00', 'after-prayer'],
  ['06:30', 'morning'],
  ['08:00', 'morning'],
  ['11:59', 'morning'],
  ['13:59', 'after-prayer'],
  ['14:30', 'evening'],
  ['16:29', 'after-prayer'],
  ['17:59', 'evening'],
  ['18:30', 'sleep'],
])('by the prayer times, %s suggests %s', (clockTime, expected) => {
  expect(suggestProgramByPrayerTimes(parseTime(clockTime), { times })).toBe(expected);
});

test.each([
  ['00:00', 'sleep'],
  ['04:00', 'waking'],
  ['06:00', 'morning'],
  ['12:00', 'after-prayer'],
  ['15:00', 'evening'],
  ['21:00', 'sleep'],
])('by the clock, %s suggests %s', (clockTime, expected) => {
  expect(suggestProgramByClock(clockTime)).toBe(expected);
});
