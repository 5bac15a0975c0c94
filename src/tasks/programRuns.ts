import type { Program } from '../content/types';
import { findRun } from '../domain/programs/findRun';
import { isRunExpired } from '../domain/programs/isRunExpired';
import { createRun, reduceRun, type RunAction } from '../domain/programs/reduceRun';
import type { ProgramRun } from '../domain/programs/types';
import type { Runtime } from './getRuntime';

/** The run of `program`, or an empty one if none is stored. */
export function selectRun(runs: ProgramRun[], program: Program): ProgramRun {
  return findRun(runs, program) ?? createRun(program.id, 0);
}

function getRun({ records }: Runtime, program: Program): ProgramRun {
  return selectRun(records.programRuns.getValue(), program);
}

export function hasRunExpired(runtime: Runtime, program: Program): boolean {
  const { clock, device } = runtime.services;
  return isRunExpired(getRun(runtime, program), clock.now(), device.getTimeZone());
}

/** Does not check expiry: a run that is on screen continues across a change of date. */
export function updateRun(runtime: Runtime, program: Program, action: RunAction): void {
  const now = runtime.services.clock.now();
  runtime.records.programRuns.update(runs => [
    ...runs.filter(run => run.programId !== program.id),
    reduceRun(selectRun(runs, program), action, program, now),
  ]);
}

/** Counts one repetition, and returns true if it finished the step. */
export function countRunRepetition(runtime: Runtime, program: Program): boolean {
  const { count, completedAt } = getRun(runtime, program);
  if (completedAt !== null) {
    return false;
  }
  updateRun(runtime, program, 'count');
  const isStepFinished = getRun(runtime, program).count <= count;
  runtime.services.haptics.trigger(isStepFinished ? 'success' : 'tick');
  return isStepFinished;
}
