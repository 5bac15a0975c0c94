import type { TFunction } from 'i18next';
import { toHijriDate } from '../../domain/time/hijri';
import { addDays, addMonths } from '../../domain/time/localDate';
import type { LocalDate } from '../../domain/time/types';
import { formatHijriMonthName } from '../../i18n/formatDate';

/** "Rajab – Sha‘ban 1448" for the month that starts on `firstDate`; null outside the Hijri table. */
export function formatHijriMonthRange(
  t: TFunction,
  firstDate: LocalDate,
  dayOffset: number,
): string | null {
  const first = toHijriDate(firstDate, dayOffset);
  const last = toHijriDate(addDays(addMonths(firstDate, 1), -1), dayOffset);
  if (!first || !last) {
    return null;
  }
  const end = `${formatHijriMonthName(t, last.month)} ${last.year}`;
  if (first.month === last.month) {
    return end;
  }
  const firstName = formatHijriMonthName(t, first.month);
  return first.year === last.year ? `${firstName} – ${end}` : `${firstName} ${first.year} – ${end}`;
}
