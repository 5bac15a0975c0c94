import { useEffect, useState, type ReactElement } from 'react';
import type { Program } from '../../content/types';
import { useRun } from '../../hooks/useRun';
import { useRuntime } from '../../hooks/useRuntime';
import { hasRunExpired } from '../../tasks/programRuns';
import { CompletionView } from './CompletionView';
import { IntroView } from './IntroView';
import { StepView } from './StepView';
import { useBurstGuard } from './useBurstGuard';

/** The intro note, then the steps, then the completion. */
export function ProgramFlow({ program }: { program: Program }): ReactElement {
  const runtime = useRuntime();
  const [isIntroShown, setIsIntroShown] = useState(true);
  const isCompleted = useRun(program, run => run.completedAt !== null);
  const burstGuard = useBurstGuard();

  useEffect(
    () =>
      runtime.services.lifecycle.subscribe(isInForeground => {
        if (isInForeground && hasRunExpired(runtime, program)) {
          setIsIntroShown(true);
        }
      }),
    [runtime, program],
  );

  if (isIntroShown) {
    return <IntroView program={program} onStart={() => setIsIntroShown(false)} />;
  }
  return isCompleted ? (
    <CompletionView program={program} burstGuard={burstGuard} />
  ) : (
    <StepView program={program} burstGuard={burstGuard} onShowIntro={() => setIsIntroShown(true)} />
  );
}
