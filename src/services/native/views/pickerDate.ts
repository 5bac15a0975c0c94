import type { ClockTime } from '../../../domain/time/types';
import { getClockTime, toInstant } from '../../../domain/time/zone';

/**
 * The picker exchanges a `Date`. Hermes keeps a stale local offset after a zone change, so both
 * sides interpret that `Date` in UTC.
 */
export const PICKER_TIME_ZONE = 'UTC';
const ARBITRARY_DATE = '2027-01-01';

export function toPickerDate(clockTime: ClockTime): Date {
  return new Date(toInstant(ARBITRARY_DATE, clockTime, PICKER_TIME_ZONE));
}

export function fromPickerDate(date: Date): ClockTime {
  return getClockTime(date.getTime(), PICKER_TIME_ZONE);
}
