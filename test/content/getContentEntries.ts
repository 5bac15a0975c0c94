import type { GenericSchema } from 'valibot';
import {
  getCategories,
  getDhikrList,
  getDivineNameList,
  getPrayerGuide,
  getPrograms,
} from '../../src/content';
import { readDuaEntries } from '../../src/content/readDuaEntries';
import * as schemas from './contentSchemas';

interface ContentEntry {
  id: string;
  value: object;
  schema: GenericSchema;
}

function createEntries(values: { id: string }[], schema: GenericSchema): ContentEntry[] {
  return values.map(value => ({ id: value.id, value, schema }));
}

/** Returns each entry of each content file as it is written, with its schema. */
export function getContentEntries(): ContentEntry[] {
  return [
    ...createEntries(readDuaEntries(), schemas.duaSchema),
    ...createEntries(getCategories(), schemas.categorySchema),
    ...createEntries(getPrograms(), schemas.programSchema),
    ...createEntries(getDhikrList(), schemas.dhikrSchema),
    { id: 'divine-names', value: getDivineNameList(), schema: schemas.divineNameListSchema },
    ...getPrayerGuide().map(value => ({
      id: `${value.school}-${value.prayer}`,
      value,
      schema: schemas.prayerRakahSchema,
    })),
  ];
}
