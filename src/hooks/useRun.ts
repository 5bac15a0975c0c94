import { useShallow } from 'zustand/react/shallow';
import type { Program } from '../content/types';
import type { ProgramRun } from '../domain/programs/types';
import { selectRun } from '../tasks/programRuns';
import { useRecord } from './useRecord';

/** Selects from a program's run, and renders again only when the selection changes shallowly. */
export function useRun<Selection>(
  program: Program,
  select: (run: ProgramRun) => Selection,
): Selection {
  return useRecord(
    'programRuns',
    useShallow(runs => select(selectRun(runs, program))),
  );
}
