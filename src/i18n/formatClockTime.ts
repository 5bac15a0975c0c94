import type { TFunction } from 'i18next';
import type { ClockTime } from '../domain/time/types';

/** `13:05` as `1:05`, without the period. */
export function toTwelveHourTime(clockTime: ClockTime): string {
  return `${Number(clockTime.slice(0, 2)) % 12 || 12}${clockTime.slice(2)}`;
}

export function formatClockTime(
  t: TFunction,
  clockTime: ClockTime,
  uses24HourClock: boolean,
): string {
  if (uses24HourClock) {
    return clockTime;
  }
  return t(clockTime < '12:00' ? 'time.am' : 'time.pm', { time: toTwelveHourTime(clockTime) });
}
