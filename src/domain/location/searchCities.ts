import { getCityTable } from '../../content/cities/getCityTable';
import { KEY_TERMINATOR } from '../../content/cities/types';
import { encodeArabicKey } from './encodeArabicKey';
import { findAreasByName, findAreasByPrefix } from './findAreas';
import { getCityMatch } from './getCity';
import { isArabicKey, toCityKey } from './toCityKey';
import type { CityMatch } from './types';

export const MAX_RESULT_COUNT = 30;
export const MAX_QUERY_LENGTH = 100;
const MIN_NAME_LENGTH = 2;
const MIN_SUBSTRING_LENGTH = 4;
/** The longest city name, in words, that a country or state can follow. */
const MAX_NAME_WORD_COUNT = 4;

/** A city's score is its population times the weight of its match. */
const WEIGHTS = {
  exactName: 1000,
  exactAlternate: 100,
  namePrefix: 20,
  areaName: 5,
  alternatePrefix: 1,
  substring: 0.5,
  none: 0,
};

/** Maps a city's index to the weight of its match. */
type Matches = Map<number, number>;

function createKeyWeigher(key: string): (cityKeys: string) => number {
  const exactKey = key + KEY_TERMINATOR;
  const alternatePrefix = KEY_TERMINATOR + key;
  const exactAlternate = KEY_TERMINATOR + exactKey;
  return cityKeys => {
    const isNamePrefix = cityKeys.startsWith(key);
    if (isNamePrefix && cityKeys.startsWith(exactKey)) {
      return WEIGHTS.exactName;
    }
    if (cityKeys.includes(alternatePrefix)) {
      const prefixWeight = isNamePrefix ? WEIGHTS.namePrefix : WEIGHTS.alternatePrefix;
      return cityKeys.includes(exactAlternate) ? WEIGHTS.exactAlternate : prefixWeight;
    }
    if (isNamePrefix) {
      return WEIGHTS.namePrefix;
    }
    return key.length >= MIN_SUBSTRING_LENGTH ? WEIGHTS.substring : WEIGHTS.none;
  };
}

/** Cities are in descending order of population, so the first of each weight are its best. */
function matchName(nameKey: string, areas?: Set<number>): Matches {
  const { latinKeys, arabicKeys, areaIndexes } = getCityTable();
  const isArabic = isArabicKey(nameKey);
  const key = isArabic ? encodeArabicKey(nameKey) : nameKey;
  const matches: Matches = new Map();
  if (key === null) {
    return matches;
  }
  const getWeight = createKeyWeigher(key);
  const countsByWeight = new Map<number, number>();
  (isArabic ? arabicKeys : latinKeys).forEach((cityKeys, index) => {
    if (!cityKeys.includes(key) || areas?.has(Number(areaIndexes[index])) === false) {
      return;
    }
    const weight = getWeight(cityKeys);
    const count = weight === WEIGHTS.none ? MAX_RESULT_COUNT : (countsByWeight.get(weight) ?? 0);
    if (count < MAX_RESULT_COUNT) {
      countsByWeight.set(weight, count + 1);
      matches.set(index, weight);
    }
  });
  return matches;
}

/** Matches `key` as a city's name, or as a country or state, which lists its largest cities. */
function matchWholeQuery(key: string): Matches {
  const matches = matchName(key);
  const areas = findAreasByName(key);
  if (areas.size > 0) {
    getCityTable().areaIndexes.forEach((areaIndex, index) => {
      if (areas.has(areaIndex)) {
        matches.set(index, Math.max(matches.get(index) ?? WEIGHTS.none, WEIGHTS.areaName));
      }
    });
  }
  return matches;
}

/**
 * Matches the first words as a name and the rest as its country or state. Where the rest is
 * unknown ("lahore punjab"), an exact name is enough.
 */
function matchQualifiedName(words: string[]): Matches {
  for (let count = Math.min(words.length - 1, MAX_NAME_WORD_COUNT); count > 0; count--) {
    const key = toCityKey(words.slice(0, count).join(''));
    if (key.length < MIN_NAME_LENGTH) {
      break;
    }
    const areas = findAreasByPrefix(toCityKey(words.slice(count).join('')));
    const matches =
      areas.size > 0
        ? matchName(key, areas)
        : new Map([...matchName(key)].filter(([, weight]) => weight >= WEIGHTS.exactAlternate));
    if (matches.size > 0) {
      return matches;
    }
  }
  return new Map();
}

function rankMatches(matches: Matches): number[] {
  const { populations } = getCityTable();
  return Array.from(matches, ([index, weight]) => ({
    index,
    score: weight * Number(populations[index]),
  }))
    .sort((a, b) => b.score - a.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ index }) => index);
}

/** Finds cities by a Latin or Arabic-script name, optionally followed by a country or state. */
export function searchCities(text: string): CityMatch[] {
  const query = text.slice(0, MAX_QUERY_LENGTH);
  const words = query.split(/[\s,،]+/).filter(word => toCityKey(word) !== '');
  if (words.length === 0) {
    return [];
  }
  const matches = matchWholeQuery(toCityKey(query));
  return rankMatches(matches.size > 0 ? matches : matchQualifiedName(words)).map(getCityMatch);
}
