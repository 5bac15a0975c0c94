import type { CityTable, PackedCityTable } from './types';

let cityTable: CityTable | undefined;

function loadCityTable(): CityTable {
  const { populationRuns, ...packedTable }: PackedCityTable = require('./cities.json');
  return {
    ...packedTable,
    populations: populationRuns.flatMap(([population, count]) =>
      Array<number>(count).fill(population),
    ),
    encodedNames: packedTable.encodedNames.split('\n'),
    latinKeys: packedTable.latinKeys.split('\n'),
    arabicKeys: packedTable.arabicKeys.split('\n'),
  };
}

/** Loads the table on the first call, which keeps it off the launch path. */
export function getCityTable(): CityTable {
  cityTable ??= loadCityTable();
  return cityTable;
}
