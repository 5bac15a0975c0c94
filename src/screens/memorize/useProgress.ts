import { useShallow } from 'zustand/react/shallow';
import { useRecord } from '../../hooks/useRecord';
import type { Progress } from '../../store/records/progressRecord';
import { selectProgress } from '../../tasks/progress';

/** Selects from a dua's progress, and renders again only when the selection changes shallowly. */
export function useProgress<Selection>(
  duaId: string,
  select: (progress: Progress) => Selection,
): Selection {
  return useRecord(
    'progress',
    useShallow(entries => select(selectProgress(entries, duaId))),
  );
}
