import { calculateNightDivisions } from './calculateNightDivisions';

test('divides the night from Maghrib to the next Fajr, to the nearest minute', () => {
  const day = {
    times: { maghrib: Date.parse('2027-01-15T18:00Z') },
    nextFajr: Date.parse('2027-01-16T05:02Z'),
  };
  expect(calculateNightDivisions(day)).toEqual({
    middle: Date.parse('2027-01-15T23:31Z'),
    lastThird: Date.parse('2027-01-16T01:21Z'),
  });
});
