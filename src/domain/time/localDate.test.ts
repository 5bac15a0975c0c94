import { addDays, addMonths, getWeekday, listMonthDates, parseLocalDate } from './localDate';

test('parses the fields of a date', () => {
  expect(parseLocalDate('2028-02-29')).toEqual({ year: 2028, month: 2, day: 29 });
});

test.each([
  '',
  '2027-1-5',
  '2027-02-29',
  '2027-13-01',
  '2027-00-10',
  '2027-01-00',
  '2027-01-05T00',
])('rejects "%s"', localDate => {
  expect(() => parseLocalDate(localDate)).toThrow(RangeError);
});

test.each([
  ['2026-12-31', 1, '2027-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
])('%s plus %i days is %s', (localDate, dayCount, expected) => {
  expect(addDays(localDate, dayCount)).toBe(expected);
});

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-01-15', -1, '2026-12-01'],
])('%s plus %i months starts on %s', (localDate, monthCount, expected) => {
  expect(addMonths(localDate, monthCount)).toBe(expected);
});

test('numbers weekdays from Sunday', () => {
  expect(['2027-01-10', '2027-01-15'].map(getWeekday)).toEqual([0, 5]);
});

test('lists the 29 dates of a leap February', () => {
  const dates = listMonthDates('2028-02-17');
  expect([dates.length, dates[0], dates[28]]).toEqual([29, '2028-02-01', '2028-02-29']);
});
