import * as v from 'valibot';
import { TEXT_LAYERS } from '../../domain/preferences';
import type { RecordDefinition } from '../RecordDefinition';
import { countSchema, createIntegerSchema, createListSchema, instantSchema } from './schemas';

export const DEFAULT_REPETITION_TARGET = 7;
export const MAX_REPETITION_TARGET = 100;

const progressSchema = v.object({
  duaId: v.string(),
  repetitions: v.fallback(countSchema, 0),
  target: v.fallback(createIntegerSchema(1, MAX_REPETITION_TARGET), DEFAULT_REPETITION_TARGET),
  hiddenLayers: v.fallback(createListSchema(v.picklist(TEXT_LAYERS)), []),
  /** The number of revealed words. */
  lastPos: v.fallback(countSchema, 0),
  updatedAt: v.fallback(instantSchema, 0),
});

export type Progress = v.InferOutput<typeof progressSchema>;

export const progressRecord: RecordDefinition<Progress[]> = {
  key: 'progress',
  version: 1,
  schema: createListSchema(progressSchema),
  defaultValue: [],
};
