import {
  getClockTime,
  getLocalDate,
  getUtcOffsetMinutes,
  haveSameOffset,
  isKnownTimeZone,
  toInstant,
} from './zone';

const WINTER = Date.parse('2027-01-15T12:00Z');
const SUMMER = Date.parse('2027-07-15T12:00Z');

describe('getUtcOffsetMinutes', () => {
  test.each([
    ['UTC', 0],
    ['Asia/Kathmandu', 345],
    ['America/St_Johns', -210],
    ['GMT+03:00', 180],
    ['GMT-0330', -210],
  ])('%s is %i minutes east', (tz, expected) => {
    expect(getUtcOffsetMinutes(WINTER, tz)).toBe(expected);
  });

  test('still has daylight saving time in 2090', () => {
    expect(getUtcOffsetMinutes(Date.parse('2090-07-01T00:00Z'), 'Europe/London')).toBe(60);
  });

  test('rejects an unknown zone', () => {
    expect(() => getUtcOffsetMinutes(WINTER, 'Mars/Olympus')).toThrow(RangeError);
  });
});

test.each([
  ['Asia/Calcutta', true],
  ['GMT+03:00', true],
  ['GMT+99:00', false],
  ['constructor', false],
  ['', false],
])('isKnownTimeZone("%s") is %s', (tz, expected) => {
  expect(isKnownTimeZone(tz)).toBe(expected);
});

describe('haveSameOffset', () => {
  test.each([
    ['Asia/Calcutta', 'Asia/Kolkata', true],
    ['GMT+03:00', 'Asia/Riyadh', true],
    ['Europe/London', 'Asia/Dubai', false],
    ['Mars/Olympus', 'UTC', false],
    ['UTC', 'Mars/Olympus', false],
    ['Mars/Olympus', 'Mars/Olympus', true],
  ])('%s and %s: %s', (tzA, tzB, expected) => {
    expect(haveSameOffset(WINTER, tzA, tzB)).toBe(expected);
  });

  test('depends on the season', () => {
    expect([WINTER, SUMMER].map(now => haveSameOffset(now, 'Europe/London', 'UTC'))).toEqual([
      true,
      false,
    ]);
  });
});

test('one instant has different dates across the date line', () => {
  expect(getLocalDate(WINTER, 'Pacific/Kiritimati')).toBe('2027-01-16');
  expect(getLocalDate(WINTER, 'Pacific/Honolulu')).toBe('2027-01-15');
});

test('midnight is 00:00', () => {
  expect(getClockTime(Date.parse('2027-01-15T21:00:59Z'), 'Asia/Riyadh')).toBe('00:00');
});

describe('toInstant', () => {
  test.each([
    ['an ordinary time', '2027-01-15', '06:30', 'Asia/Kolkata', '2027-01-15T01:00Z'],
    ['a time in a gap', '2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30Z'],
    ['a time after a gap', '2027-03-14', '03:00', 'America/New_York', '2027-03-14T07:00Z'],
    ['a time in an overlap', '2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30Z'],
    ['a time after an overlap', '2027-11-07', '02:00', 'America/New_York', '2027-11-07T07:00Z'],
    ['a skipped midnight', '2023-04-28', '00:00', 'Africa/Cairo', '2023-04-27T22:00Z'],
    ['a half-hour gap', '2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45Z'],
  ])('resolves %s', (_, localDate, clockTime, tz, expected) => {
    expect(toInstant(localDate, clockTime, tz)).toBe(Date.parse(expected));
  });

  test.each(['24:00', '7:00', '12:60', ''])('rejects "%s"', clockTime => {
    expect(() => toInstant('2027-01-15', clockTime, 'UTC')).toThrow(RangeError);
  });
});
