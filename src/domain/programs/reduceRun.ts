import type { Program } from '../../content/types';
import type { Instant } from '../time/types';
import type { ProgramRun } from './types';

export type RunAction = 'restart' | 'count' | 'undo' | 'skip' | 'back';

const MAX_UNDO_DEPTH = 30;

export function createRun(programId: string, now: Instant): ProgramRun {
  return { programId, stepIndex: 0, count: 0, updatedAt: now, completedAt: null };
}

export function canUndoRun({ stepIndex, count, undoStack = [] }: ProgramRun): boolean {
  return count > 0 || stepIndex > 0 || undoStack.length > 0;
}

function moveToStep(run: ProgramRun, stepIndex: number): ProgramRun {
  const position = { stepIndex: run.stepIndex, count: run.count };
  const undoStack = [...(run.undoStack ?? []), position].slice(-MAX_UNDO_DEPTH);
  return { ...run, stepIndex, count: 0, undoStack };
}

/** Completion leaves the position as it was before the action, which is where undo returns. */
function advanceStep(run: ProgramRun, { steps }: Program, now: Instant): ProgramRun {
  return run.stepIndex === steps.length - 1
    ? { ...run, completedAt: now }
    : moveToStep(run, run.stepIndex + 1);
}

function undoAction(run: ProgramRun, { steps }: Program): ProgramRun {
  const { stepIndex, count, undoStack = [] } = run;
  if (count > 0) {
    return { ...run, count: count - 1 };
  }
  if (undoStack.length > 0) {
    return { ...run, ...undoStack.at(-1), undoStack: undoStack.slice(0, -1) };
  }
  const previousStep = steps[stepIndex - 1];
  return previousStep ? { ...run, stepIndex: stepIndex - 1, count: previousStep.count - 1 } : run;
}

/** Applies `action` to a run whose position is within `program`. */
export function reduceRun(
  previousRun: ProgramRun,
  action: RunAction,
  program: Program,
  now: Instant,
): ProgramRun {
  if (action === 'restart') {
    return createRun(program.id, now);
  }
  const run = { ...previousRun, updatedAt: now };
  if (run.completedAt !== null) {
    return action === 'undo' ? { ...run, completedAt: null } : previousRun;
  }
  switch (action) {
    case 'count':
      return run.count + 1 < (program.steps[run.stepIndex]?.count ?? 0)
        ? { ...run, count: run.count + 1 }
        : advanceStep(run, program, now);
    case 'skip':
      return advanceStep(run, program, now);
    case 'back':
      return run.stepIndex > 0 ? moveToStep(run, run.stepIndex - 1) : run;
    case 'undo':
      return undoAction(run, program);
  }
}
