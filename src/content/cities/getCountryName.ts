import { getCountryNames } from './getCountryNames';

/** Returns `countryCode` itself if no bundled city is in that country. */
export function getCountryName(countryCode: string, language: 'en' | 'ar'): string {
  return getCountryNames()[countryCode]?.[language] ?? countryCode;
}
