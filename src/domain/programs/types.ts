import type { Instant } from '../time/types';

export interface RunPosition {
  stepIndex: number;
  /** Repetitions counted in the step at `stepIndex`. */
  count: number;
}

export interface ProgramRun extends RunPosition {
  programId: string;
  /** The position before each change of step, oldest first. */
  undoStack?: RunPosition[];
  updatedAt: Instant;
  completedAt: Instant | null;
}
