import type { TFunction } from 'i18next';
import type { TimeName } from '../domain/prayer/types';
import { getWeekday } from '../domain/time/localDate';
import type { LocalDate } from '../domain/time/types';

const FRIDAY = 5;

export function isJumuah(name: TimeName, localDate: LocalDate): boolean {
  return name === 'dhuhr' && getWeekday(localDate) === FRIDAY;
}

/** The name of a time on a date: Friday's Dhuhr is also Jumu‘ah. */
export function formatPrayerName(t: TFunction, name: TimeName, localDate: LocalDate): string {
  return t(isJumuah(name, localDate) ? 'prayer.dhuhrOnFriday' : `prayer.names.${name}`);
}
