import * as v from 'valibot';
import type { RecordDefinition } from '../RecordDefinition';
import { countSchema, createListSchema, instantSchema } from './schemas';

const programRunSchema = v.object({
  programId: v.string(),
  stepIndex: v.fallback(countSchema, 0),
  /** Repetitions counted in the step at `stepIndex`. */
  count: v.fallback(countSchema, 0),
  updatedAt: v.fallback(instantSchema, 0),
  completedAt: v.fallback(v.nullable(instantSchema), null),
});

export type ProgramRun = v.InferOutput<typeof programRunSchema>;

/** The latest run of each program. */
export const programRunsRecord: RecordDefinition<ProgramRun[]> = {
  key: 'programRuns',
  version: 1,
  schema: createListSchema(programRunSchema),
  defaultValue: [],
};
