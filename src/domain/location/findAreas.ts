import { getCityTable } from '../../content/cities/getCityTable';
import { getCountryNames } from '../../content/cities/getCountryNames';
import { STATE_NAMES } from '../../content/cities/stateNames';
import { toCityKey } from './toCityKey';

/** Common names that differ from the displayed ones. */
const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'Emirates', 'الإمارات'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'Great Britain', 'England', 'Scotland', 'Wales', 'بريطانيا', 'إنجلترا'],
  NL: ['Holland'],
  PS: ['Palestine', 'فلسطين'],
  SA: ['KSA', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'United States of America', 'أمريكا'],
};

/** Codes and keys of an area's country and state. */
interface AreaKeys {
  codes: string[];
  names: string[];
}

let areaKeys: AreaKeys[] | undefined;

function createAreaKeys(): AreaKeys[] {
  const countryKeys = new Map(
    Object.entries(getCountryNames()).map(([code, { en, ar }]) => [
      code,
      [en, ar, ...(COUNTRY_ALIASES[code] ?? [])].map(toCityKey),
    ]),
  );
  return getCityTable().areas.map(({ countryCode, state }) => {
    const countryNames = countryKeys.get(countryCode) ?? [];
    const country = { codes: [countryCode.toLowerCase()], names: countryNames };
    if (!state) {
      return country;
    }
    const stateCode = state.toLowerCase();
    const stateName = toCityKey(STATE_NAMES[state]?.en ?? state);
    // A state and then its country, as in "springfield, il, usa".
    const combinedNames = countryNames.flatMap(name => [stateCode + name, stateName + name]);
    return {
      codes: [...country.codes, stateCode],
      names: [...countryNames, stateName, ...combinedNames],
    };
  });
}

function findAreas(isMatch: (keys: AreaKeys) => boolean): Set<number> {
  areaKeys ??= createAreaKeys();
  return new Set(areaKeys.flatMap((keys, index) => (isMatch(keys) ? [index] : [])));
}

/** The indexes of the areas whose country or state has exactly the name `key`. */
export function findAreasByName(key: string): Set<number> {
  return findAreas(({ names }) => names.includes(key));
}

/** The indexes of the areas whose country or state has the code `key`, or a name starting with it. */
export function findAreasByPrefix(key: string): Set<number> {
  return findAreas(
    ({ codes, names }) => codes.includes(key) || names.some(name => name.startsWith(key)),
  );
}
