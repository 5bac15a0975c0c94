import type { CountryNames } from './types';

export function getCountryNames(): CountryNames {
  return require('./countries.json');
}
