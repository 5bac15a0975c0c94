import { isRamadan, toHijriDate } from './hijri';

test('8 February 2027 is 1 Ramadan 1448', () => {
  expect(toHijriDate('2027-02-08')).toEqual({ year: 1448, month: 9, day: 1 });
});

test("an offset of -1 on 1 Ramadan gives the last day of Sha'ban", () => {
  expect(toHijriDate('2027-02-08', -1)).toEqual({ year: 1448, month: 8, day: 30 });
});

test('converts both ends of the table', () => {
  expect(toHijriDate('1924-08-01')).toEqual({ year: 1343, month: 1, day: 1 });
  expect(toHijriDate('2077-11-16')).toEqual({ year: 1500, month: 12, day: 30 });
});

test.each([
  ['1924-07-31', 0],
  ['2077-11-17', 0],
  ['2077-11-16', 1],
])('%s with an offset of %i is outside the table', (localDate, dayOffset) => {
  expect(toHijriDate(localDate, dayOffset)).toBeNull();
});

test.each([
  ['2027-02-07', false],
  ['2027-02-08', true],
  ['2027-03-08', true],
  ['2027-03-09', false],
  ['2100-01-01', false],
])('isRamadan(%s) is %s', (localDate, expected) => {
  expect(isRamadan(localDate)).toBe(expected);
});
