import { parseArabic } from './parseArabic';
import type { CorpusRecord } from './types';

/** Patterns over folded words; the lookarounds exclude a numeral that is part of a larger one. */
const NUMERAL_PATTERNS: Record<number, string> = {
  1: 'مرة|واحدة',
  2: 'مرتين',
  3: '(?:ثلاث[اة]?|الثالثة)(?! و(?:ثلاث|عشر)[يو]ن)',
  4: 'اربع[اة]?(?! وثلاث[يو]ن)',
  7: 'سبع[اة]?',
  10: 'عشر[اة]?',
  11: 'احدي عشرة',
  25: 'خمس[اة]? وعشر[يو]ن',
  33: 'ثلاث[اة]? وثلاث[يو]ن',
  34: 'اربع[اة]? وثلاث[يو]ن',
  70: 'سبع[يو]ن',
  100: '(?:ال)?ما?ءة',
};

/** Returns whether `record` has `count` as a numeral. It cannot tell what the numeral counts. */
export function isCountStated(count: number, record: CorpusRecord): boolean {
  const pattern = NUMERAL_PATTERNS[count];
  const words = parseArabic(record.arabic).words.map(word => word.key);
  return pattern !== undefined && new RegExp(` [وب]?(?:${pattern}) `).test(` ${words.join(' ')} `);
}
