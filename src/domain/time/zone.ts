// Offsets come from bundled data: Hermes caches the local Date offset, and its Intl rejects valid
// zone names on iOS.
import moment from 'moment-timezone';

import { getUtcDate, toUtcMidnight } from './localDate';
import type { ClockTime, Instant, LocalDate, TimeZone } from './types';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './units';

/** What a device reports when it has an offset and no IANA zone: `GMT+03:00`, `GMT-0330`. */
const FIXED_OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?$/;
const CLOCK_TIME_PATTERN = /^([01]\d|2[0-3]):([0-5]\d)$/;

function findUtcOffsetMinutes(instant: Instant, tz: TimeZone): number | null {
  const zone = moment.tz.zone(tz);
  if (zone) {
    // moment-timezone counts west positive. Subtraction, unlike negation, never gives -0.
    return 0 - zone.utcOffset(instant);
  }
  const match = FIXED_OFFSET_PATTERN.exec(tz);
  if (!match) {
    return null;
  }
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return match[1] === '-' ? 0 - minutes : minutes;
}

/** Whether the functions of this module accept `tz`: a bundled IANA name or a fixed offset. */
export function isKnownTimeZone(tz: TimeZone): boolean {
  return findUtcOffsetMinutes(0, tz) !== null;
}

/** A zone name such as `GMT+05:30`, for an offset in minutes east of UTC. */
export function toFixedOffsetZone(offsetMinutes: number): TimeZone {
  return `GMT${moment.utc().utcOffset(offsetMinutes).format('Z')}`;
}

/** Minutes east of UTC. Throws a RangeError if `tz` is unknown. */
export function getUtcOffsetMinutes(instant: Instant, tz: TimeZone): number {
  const offsetMinutes = findUtcOffsetMinutes(instant, tz);
  if (offsetMinutes === null) {
    throw new RangeError(`tz must be a known time zone, received "${tz}"`);
  }
  return offsetMinutes;
}

/** Never throws: an unknown zone matches only its own name. */
export function haveSameOffset(instant: Instant, tzA: TimeZone, tzB: TimeZone): boolean {
  const offsetMinutes = findUtcOffsetMinutes(instant, tzA);
  return offsetMinutes === null
    ? tzA === tzB
    : offsetMinutes === findUtcOffsetMinutes(instant, tzB);
}

function getUtcOffsetMs(instant: Instant, tz: TimeZone): number {
  return getUtcOffsetMinutes(instant, tz) * MINUTE_MS;
}

export function getLocalDate(instant: Instant, tz: TimeZone): LocalDate {
  return getUtcDate(instant + getUtcOffsetMs(instant, tz));
}

export function getClockTime(instant: Instant, tz: TimeZone): ClockTime {
  return new Date(instant + getUtcOffsetMs(instant, tz)).toISOString().slice(11, 16);
}

/**
 * A `clockTime` that occurs twice gives the earlier instant. One that a transition skips moves
 * forward by the length of the gap.
 */
export function toInstant(localDate: LocalDate, clockTime: ClockTime, tz: TimeZone): Instant {
  const match = CLOCK_TIME_PATTERN.exec(clockTime);
  if (!match) {
    throw new RangeError(`clockTime must be a valid HH:mm time, received "${clockTime}"`);
  }
  const wallTime =
    toUtcMidnight(localDate) + Number(match[1]) * HOUR_MS + Number(match[2]) * MINUTE_MS;
  const previousOffset = getUtcOffsetMs(wallTime - DAY_MS, tz);
  const nextOffset = getUtcOffsetMs(wallTime + DAY_MS, tz);
  const validOffset = [previousOffset, nextOffset].find(
    offset => getUtcOffsetMs(wallTime - offset, tz) === offset,
  );
  return wallTime - (validOffset ?? previousOffset);
}
