import type { DivineNameList } from './types';

export function getDivineNameList(): DivineNameList {
  return require('./divineNames.json');
}
