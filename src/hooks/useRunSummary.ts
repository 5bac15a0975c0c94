import type { Program } from '../content/types';
import { summarizeRun, type RunSummary } from '../domain/programs/summarizeRun';
import { useDeviceState } from './useDeviceState';
import { useRun } from './useRun';

export function useRunSummary(program: Program): RunSummary {
  const { now, timeZone } = useDeviceState(state => state);
  return useRun(program, run => summarizeRun(run, now, timeZone));
}
