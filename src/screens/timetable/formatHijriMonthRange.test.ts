import { getI18n } from '../../i18n/getI18n';
import { formatHijriMonthRange } from './formatHijriMonthRange';

test.each([
  ['2027-01-01', 'Rajab – Sha‘ban 1448'],
  ['2027-06-01', 'Dhul-Hijjah 1448 – Muharram 1449'],
  ['2025-02-01', 'Sha‘ban 1446'],
  ['2078-01-01', null],
])('the month from %s spans %p', (firstDate, expectedRange) => {
  expect(formatHijriMonthRange(getI18n('en').t, firstDate, 0)).toBe(expectedRange);
});
