import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { findDua, type Program } from '../../content';
import { estimateDurationMinutes } from '../../domain/programs/estimateDurationMinutes';
import { useRunDescription } from '../../hooks/useRunDescription';

/** The state of the run, else the program's length. Evaluates the dua library. */
export function useProgramSubtitle(program: Program): string {
  const { t } = useTranslation();
  const minutes = useMemo(() => estimateDurationMinutes(program, findDua), [program]);
  const stepCount = t('programs.stepCount', { count: program.steps.length });
  return (
    useRunDescription(program) ?? `${stepCount} · ${t('programs.duration', { count: minutes })}`
  );
}
