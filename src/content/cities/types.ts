/** What a group of cities shares. `state` is a postal code, in the United States only. */
export interface Area {
  countryCode: string;
  tz: string;
  state?: string;
}

/** `latitudes` and `longitudes` hold degrees times this factor, as integers. */
export const COORDINATE_SCALE = 10_000;

/** Ends each search key of a city. */
export const KEY_TERMINATOR = '|';

/** Columns indexed by city, in descending order of population. */
export interface CityTable {
  /**
   * Percent-encoded, because Hermes stores a string that is not pure ASCII as UTF-16. Empty where
   * the name is its first Latin key with a capital initial.
   */
  encodedNames: string[];
  /** The key of the displayed name, then those of the alternate names. */
  latinKeys: string[];
  /** In the form of `encodeArabicKey`. */
  arabicKeys: string[];
  latitudes: number[];
  longitudes: number[];
  /** Rounded to two significant digits, which is enough to rank by. */
  populations: number[];
  areaIndexes: number[];
  areas: Area[];
  /** For a city that shares its name with another in its area, the index of a city close to it. */
  nearCityIndexes: Record<number, number>;
}

type TextColumn = 'encodedNames' | 'latinKeys' | 'arabicKeys';

/**
 * The form of cities.json, which takes less bytecode: a text column is one string of lines, and
 * the populations are run-length encoded.
 */
export type PackedCityTable = Omit<CityTable, TextColumn | 'populations'> &
  Record<TextColumn, string> & { populationRuns: [population: number, cityCount: number][] };

export type CountryNames = Record<string, { en: string; ar: string }>;
