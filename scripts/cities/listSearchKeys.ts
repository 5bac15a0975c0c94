import { encodeArabicKey } from '../../src/domain/location/encodeArabicKey';
import { toCityKey } from '../../src/domain/location/toCityKey';
import { isCapital, type SourceCity } from './readSourceCities';

/** Smaller cities keep no Latin alternate names, to stay within the bytecode budget. */
const MIN_ALTERNATE_POPULATION = 200_000;
const MAX_ALTERNATE_KEY_LENGTH = 20;
const LATIN_KEY_PATTERN = /^[a-z\d]+$/;
const ABBREVIATIONS: [RegExp, string][] = [
  [/\bSaint\b/, 'St'],
  [/\bSt\b/, 'Saint'],
  [/\bFort\b/, 'Ft'],
  [/\bMount\b/, 'Mt'],
  [/ City$/, ''],
];

/** GeoNames writes machine transliterations in lower case and airport codes in upper case. */
function isWrittenName(alternateName: string, city: SourceCity): boolean {
  const initials = city.name.replace(/[^A-Z]/g, '');
  return (
    alternateName === initials ||
    (alternateName !== alternateName.toLowerCase() && alternateName !== alternateName.toUpperCase())
  );
}

/** The key of the displayed name comes first. */
export function listLatinKeys(city: SourceCity): string[] {
  const hasAlternates = isCapital(city) || city.population >= MIN_ALTERNATE_POPULATION;
  const alternateKeys = (hasAlternates ? city.alternateNames : [])
    .filter(name => isWrittenName(name, city))
    .map(toCityKey)
    .filter(key => key.length <= MAX_ALTERNATE_KEY_LENGTH);
  const spellings = [
    city.name,
    city.asciiName,
    ...ABBREVIATIONS.map(([pattern, replacement]) => city.name.replace(pattern, replacement)),
  ];
  return [...new Set([...spellings.map(toCityKey), ...alternateKeys])].filter(key =>
    LATIN_KEY_PATTERN.test(key),
  );
}

/** Every Arabic-script name is an alternate, so the key of the displayed name is empty. */
export function listArabicKeys(city: SourceCity): string[] {
  const keys = [...new Set(city.alternateNames.map(toCityKey))]
    .map(key => encodeArabicKey(key) ?? '')
    .filter(key => key !== '' && key.length <= MAX_ALTERNATE_KEY_LENGTH);
  return keys.length > 0 ? ['', ...keys] : [];
}
