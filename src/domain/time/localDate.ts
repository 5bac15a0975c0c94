import type { Instant, LocalDate } from './types';
import { DAY_MS } from './units';

/** `month` and `day` start at 1. */
export interface DateFields {
  year: number;
  month: number;
  day: number;
}

const LOCAL_DATE_PATTERN = /^(\d{4})-(\d{2})-(\d{2})$/;

/** Throws a RangeError unless `localDate` is an existing date in the form `YYYY-MM-DD`. */
export function parseLocalDate(localDate: LocalDate): DateFields {
  const match = LOCAL_DATE_PATTERN.exec(localDate);
  const year = Number(match?.[1]);
  const month = Number(match?.[2]);
  const day = Number(match?.[3]);
  // Date.UTC carries an out-of-range day or month into another month.
  if (new Date(Date.UTC(year, month - 1, day)).getUTCMonth() !== month - 1) {
    throw new RangeError(`localDate must be a valid YYYY-MM-DD date, received "${localDate}"`);
  }
  return { year, month, day };
}

/** The instant at which `localDate` starts in UTC. */
export function toUtcMidnight(localDate: LocalDate): Instant {
  const { year, month, day } = parseLocalDate(localDate);
  return Date.UTC(year, month - 1, day);
}

export function getUtcDate(instant: Instant): LocalDate {
  return new Date(instant).toISOString().slice(0, 10);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(toUtcMidnight(localDate) + dayCount * DAY_MS);
}

/** The first date of the month that is `monthCount` months after that of `localDate`. */
export function addMonths(localDate: LocalDate, monthCount: number): LocalDate {
  const { year, month } = parseLocalDate(localDate);
  return getUtcDate(Date.UTC(year, month - 1 + monthCount, 1));
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(localDate: LocalDate): number {
  return new Date(toUtcMidnight(localDate)).getUTCDay();
}

/** Every date of the month that contains `localDate`, in order. */
export function listMonthDates(localDate: LocalDate): LocalDate[] {
  const firstDate = addMonths(localDate, 0);
  const dayCount = (toUtcMidnight(addMonths(localDate, 1)) - toUtcMidnight(firstDate)) / DAY_MS;
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));
}
