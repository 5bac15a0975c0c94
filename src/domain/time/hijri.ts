import { gregorianToHijri } from '@tabby_ai/hijri-converter';

import { addDays, type DateFields, parseLocalDate } from './localDate';
import type { LocalDate } from './types';

export type HijriDate = DateFields;

// The converter's Umm al-Qura table covers AH 1343 to 1500, and it throws outside that range.
const FIRST_SUPPORTED_DATE = '1924-08-01';
const LAST_SUPPORTED_DATE = '2077-11-16';
const RAMADAN_MONTH = 9;

/** The Umm al-Qura date, moved by `dayOffset` days; null outside the table. */
export function toHijriDate(localDate: LocalDate, dayOffset = 0): HijriDate | null {
  const shiftedDate = addDays(localDate, dayOffset);
  if (shiftedDate < FIRST_SUPPORTED_DATE || shiftedDate > LAST_SUPPORTED_DATE) {
    return null;
  }
  return gregorianToHijri(parseLocalDate(shiftedDate));
}

/** By the Umm al-Qura calendar itself, whatever day offset the user displays. */
export function isRamadan(localDate: LocalDate): boolean {
  return toHijriDate(localDate)?.month === RAMADAN_MONTH;
}
