import { getCityTable } from '../../content/cities/getCityTable';
import { STATE_NAMES } from '../../content/cities/stateNames';
import { COORDINATE_SCALE } from '../../content/cities/types';
import { deriveCityName } from './deriveCityName';
import type { City, CityMatch } from './types';

function getCell<T>(column: T[], index: number): T {
  const value = column[index];
  if (value === undefined) {
    throw new RangeError(`index must be below ${column.length}, received ${index}`);
  }
  return value;
}

export function getCity(index: number): City {
  const table = getCityTable();
  const { countryCode, tz } = getCell(table.areas, getCell(table.areaIndexes, index));
  return {
    name:
      decodeURIComponent(getCell(table.encodedNames, index)) ||
      deriveCityName(getCell(table.latinKeys, index)),
    countryCode,
    lat: getCell(table.latitudes, index) / COORDINATE_SCALE,
    lon: getCell(table.longitudes, index) / COORDINATE_SCALE,
    tz,
    population: getCell(table.populations, index),
  };
}

export function getCityMatch(index: number): CityMatch {
  const table = getCityTable();
  const { state } = getCell(table.areas, getCell(table.areaIndexes, index));
  const nearCityIndex = table.nearCityIndexes[index];
  return {
    ...getCity(index),
    region: (state && STATE_NAMES[state]) || null,
    nearCity: nearCityIndex === undefined ? null : getCity(nearCityIndex).name,
  };
}
