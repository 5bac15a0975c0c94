import type { Program } from '../../content/types';
import type { ProgramRun, RunPosition } from './types';

/** A stored position can be out of range after a release has changed the program. */
function clampPosition({ stepIndex, count }: RunPosition, { steps }: Program): RunPosition {
  const step = steps[stepIndex];
  return step ? { stepIndex, count: Math.min(count, step.count - 1) } : { stepIndex: 0, count: 0 };
}

/** The stored run of `program`, with every position within its steps. */
export function findRun(runs: ProgramRun[], program: Program): ProgramRun | undefined {
  const run = runs.find(candidate => candidate.programId === program.id);
  return (
    run && {
      ...run,
      ...clampPosition(run, program),
      undoStack: run.undoStack?.map(position => clampPosition(position, program)),
    }
  );
}
