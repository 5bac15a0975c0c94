import { useTranslation } from 'react-i18next';
import type { Program } from '../content/types';
import { useDeviceState } from './useDeviceState';
import { useRunSummary } from './useRunSummary';
import { useTimeFormatter } from './useTimeFormatter';

/** The state of a program's run as one line, or null if it is not started. */
export function useRunDescription(program: Program): string | null {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const timeZone = useDeviceState(state => state.timeZone);
  const summary = useRunSummary(program);
  switch (summary.status) {
    case 'notStarted':
      return null;
    case 'inProgress':
      return t('programs.continueFrom', {
        step: summary.stepIndex + 1,
        total: program.steps.length,
      });
    case 'completed':
      return t('programs.completedAt', { time: formatTime(summary.completedAt, timeZone) });
  }
}
