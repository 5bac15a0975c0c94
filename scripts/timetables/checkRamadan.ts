import { calculatePrayerDay } from '../../src/domain/prayer/calculatePrayerDay';
import { addDays } from '../../src/domain/time/localDate';
import { MINUTE_MS } from '../../src/domain/time/units';
import type { CheckResult, RamadanYears } from './referenceTypes';

const MAKKAH = { lat: 21.4225, lon: 39.8262, tz: 'Asia/Riyadh' };

function calculateIshaInterval(localDate: string): number {
  const { times } = calculatePrayerDay(localDate, MAKKAH, {
    method: 'UmmAlQura',
    asr: 'standard',
    highLat: 'middleOfTheNight',
  });
  return (times.isha - times.maghrib) / MINUTE_MS;
}

/** Checks Umm al-Qura's Isha on both sides of each boundary on which the sources agree. */
export function checkRamadan({ years }: RamadanYears): CheckResult {
  const boundaries = years
    .flatMap(({ firstDate, lastDate, comparison }) => [
      { date: firstDate, comparisonDate: comparison.firstDate, outwardStep: -1 },
      { date: lastDate, comparisonDate: comparison.lastDate, outwardStep: 1 },
    ])
    .filter(({ date, comparisonDate }) => date === comparisonDate);
  const failures = boundaries
    .flatMap(({ date, outwardStep }) => [
      { date, expected: 120 },
      { date: addDays(date, outwardStep), expected: 90 },
    ])
    .filter(({ date, expected }) => calculateIshaInterval(date) !== expected)
    .map(({ date, expected }) => `${date}: expected an Isha interval of ${expected} min`);
  return { name: 'Ramadan', summary: `${boundaries.length} boundaries`, failures };
}
