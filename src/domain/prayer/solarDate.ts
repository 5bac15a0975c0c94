// A solar date is the date that adhan takes as input: the UTC date of the mean solar noon. Near
// the date line it differs from the local date by one day.
import type { ZonedCoordinates } from '../location/types';
import { addDays, toUtcMidnight } from '../time/localDate';
import type { Instant, LocalDate } from '../time/types';
import { getLocalDate } from '../time/zone';
import { calculateSolarPosition, MS_PER_DEGREE } from './calculateSolarPosition';

/** The Sun's transit on `solarDate`, within a few seconds. */
export function estimateTransit(solarDate: LocalDate, lon: number): Instant {
  const meanNoon = toUtcMidnight(solarDate) + ((180 - lon) % 360) * MS_PER_DEGREE;
  return meanNoon - calculateSolarPosition(meanNoon, lon).hourAngle * MS_PER_DEGREE;
}

/** The solar date whose transit falls on `localDate`, or `localDate` if the zone skips it. */
export function findSolarDate(localDate: LocalDate, { lon, tz }: ZonedCoordinates): LocalDate {
  for (const dayOffset of [0, -1, 1]) {
    const solarDate = addDays(localDate, dayOffset);
    if (getLocalDate(estimateTransit(solarDate, lon), tz) === localDate) {
      return solarDate;
    }
  }
  return localDate;
}
