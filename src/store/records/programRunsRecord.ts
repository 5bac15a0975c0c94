import * as v from 'valibot';
import type { ProgramRun } from '../../domain/programs/types';
import type { RecordDefinition } from '../RecordDefinition';
import { countSchema, createListSchema, instantSchema } from './schemas';

const positionSchema = v.object({
  stepIndex: v.fallback(countSchema, 0),
  count: v.fallback(countSchema, 0),
});

const programRunSchema = v.object({
  programId: v.string(),
  ...positionSchema.entries,
  undoStack: v.fallback(v.optional(createListSchema(positionSchema)), undefined),
  updatedAt: v.fallback(instantSchema, 0),
  completedAt: v.fallback(v.nullable(instantSchema), null),
});

/** The latest run of each program. */
export const programRunsRecord: RecordDefinition<ProgramRun[]> = {
  key: 'programRuns',
  version: 1,
  schema: createListSchema(programRunSchema),
  defaultValue: [],
};
