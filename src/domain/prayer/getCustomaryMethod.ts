import type { MethodId } from './methods';
import type { AsrMethod } from './types';

export interface CustomaryMethod {
  method: MethodId;
  asr: AsrMethod;
}

/** Each row is a method, its Asr setting and space-separated ISO 3166-1 codes. */
const CUSTOMARY_METHODS: [MethodId, AsrMethod, string][] = [
  ['Algeria', 'standard', 'DZ'],
  ['Dubai', 'standard', 'AE'],
  ['Egyptian', 'standard', 'BF CI DJ EG ET GH GM GN IQ KE LB LY ML MR NE NG PS SD SN SO SY TD TZ'],
  ['France12', 'standard', 'FR'],
  ['Jakim', 'standard', 'MY'],
  ['Jordan', 'standard', 'JO'],
  ['Karachi', 'hanafi', 'AF BD IN PK'],
  ['Kemenag', 'standard', 'ID'],
  ['Kuwait', 'standard', 'KW'],
  ['MoonsightingCommittee', 'standard', 'GB'],
  ['Morocco', 'standard', 'MA'],
  ['MuslimWorldLeague', 'hanafi', 'KG KZ TJ TM UZ'],
  ['NorthAmerica', 'standard', 'CA US'],
  ['Oman', 'standard', 'OM'],
  ['Portugal', 'standard', 'PT'],
  ['Qatar', 'standard', 'QA'],
  ['Russia', 'standard', 'RU'],
  ['Singapore', 'standard', 'BN SG'],
  ['Tehran', 'standard', 'IR'],
  ['Tunisia', 'standard', 'TN'],
  ['Turkey', 'standard', 'TR'],
  ['UmmAlQura', 'standard', 'BH SA YE'],
];

/** A suggestion only: practice differs within many countries. */
export function getCustomaryMethod(countryCode: string): CustomaryMethod | null {
  const code = countryCode.toUpperCase();
  const row = CUSTOMARY_METHODS.find(([, , codes]) => codes.split(' ').includes(code));
  return row ? { method: row[0], asr: row[1] } : null;
}
