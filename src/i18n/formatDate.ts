import type { TFunction } from 'i18next';
import { toHijriDate } from '../domain/time/hijri';
import { getWeekday, parseLocalDate } from '../domain/time/localDate';
import type { LocalDate } from '../domain/time/types';

type NameList = 'weekdays' | 'months' | 'hijriMonths';

/** Reads one name: `returnObjects` would translate the whole list on each call. */
function getName(t: TFunction, list: NameList, index: number): string {
  return t(`time.${list}.${index}`, '');
}

function formatWeekday(t: TFunction, localDate: LocalDate): string {
  return getName(t, 'weekdays', getWeekday(localDate));
}

/** `month` is 1 to 12. */
export function formatMonthName(t: TFunction, month: number): string {
  return getName(t, 'months', month - 1);
}

/** `month` is 1 to 12. */
export function formatHijriMonthName(t: TFunction, month: number): string {
  return getName(t, 'hijriMonths', month - 1);
}

/** "Mon 11 January". */
export function formatDate(t: TFunction, localDate: LocalDate): string {
  const { month, day } = parseLocalDate(localDate);
  return `${formatWeekday(t, localDate)} ${day} ${formatMonthName(t, month)}`;
}

/** "3 Sha‘ban 1448", or null outside the Umm al-Qura table. */
export function formatHijriDate(
  t: TFunction,
  localDate: LocalDate,
  dayOffset: number,
): string | null {
  const date = toHijriDate(localDate, dayOffset);
  return date && `${date.day} ${formatHijriMonthName(t, date.month)} ${date.year}`;
}
