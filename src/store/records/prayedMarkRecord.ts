import * as v from 'valibot';
import { PRAYERS } from '../../domain/prayer/types';
import type { RecordDefinition } from '../RecordDefinition';
import { createListSchema, localDateSchema } from './schemas';

const prayedMarkSchema = v.object({
  localDate: localDateSchema,
  prayers: createListSchema(v.picklist(PRAYERS)),
});

export type PrayedMark = v.InferOutput<typeof prayedMarkSchema>;

export const prayedMarkRecord: RecordDefinition<PrayedMark | null> = {
  key: 'prayedMark',
  version: 1,
  schema: v.nullable(prayedMarkSchema),
  defaultValue: null,
  isDisposable: true,
};
