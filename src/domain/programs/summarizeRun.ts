import type { Instant, TimeZone } from '../time/types';
import { isRunExpired } from './isRunExpired';
import type { ProgramRun } from './types';

/** Omits the count, so that it is shallowly equal from one counter tap to the next. */
export type RunSummary =
  | { status: 'notStarted' }
  | { status: 'inProgress'; stepIndex: number }
  | { status: 'completed'; completedAt: Instant };

export function summarizeRun(run: ProgramRun, now: Instant, tz: TimeZone): RunSummary {
  if (isRunExpired(run, now, tz)) {
    return { status: 'notStarted' };
  }
  if (run.completedAt !== null) {
    return { status: 'completed', completedAt: run.completedAt };
  }
  return run.stepIndex > 0 || run.count > 0
    ? { status: 'inProgress', stepIndex: run.stepIndex }
    : { status: 'notStarted' };
}
