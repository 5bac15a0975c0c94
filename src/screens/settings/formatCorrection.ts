import type { TFunction } from 'i18next';

/** Keeps the sign to the left of its digits in a right-to-left line. */
const LEFT_TO_RIGHT_MARK = '\u200E';

/** "+5 min", "−5 min" or "0 min". */
export function formatCorrection(t: TFunction, minutes: number): string {
  const sign = minutes === 0 ? '' : `${LEFT_TO_RIGHT_MARK}${minutes > 0 ? '+' : '−'}`;
  return t('settings.shortMinutes', { minutes: `${sign}${Math.abs(minutes)}` });
}
