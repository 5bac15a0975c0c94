import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import type { Program } from '../../content/types';
import type { RunAction } from '../../domain/programs/reduceRun';
import { useLocale } from '../../hooks/useLocale';
import { useRun } from '../../hooks/useRun';
import { useRuntime } from '../../hooks/useRuntime';
import { countRunRepetition, updateRun } from '../../tasks/programRuns';
import { ProgramHeader } from './ProgramHeader';
import { StepControls } from './StepControls';
import { StepPage } from './StepPage';
import { StepSegments } from './StepSegments';
import type { BurstGuard } from './useBurstGuard';
import { useSwipeHandlers } from './useSwipeHandlers';

interface StepViewProps {
  program: Program;
  burstGuard: BurstGuard;
  onShowIntro(): void;
}

export function StepView({ program, burstGuard, onShowIntro }: StepViewProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const runtime = useRuntime();
  const stepIndex = useRun(program, run => run.stepIndex);
  const step = program.steps[stepIndex];
  const total = program.steps.length;

  function countTap(): void {
    burstGuard.filterTap(() => {
      if (countRunRepetition(runtime, program)) {
        burstGuard.activate();
      }
    });
  }

  function applyAction(action: RunAction): void {
    burstGuard.deactivate();
    if (action === 'back' && stepIndex === 0) {
      onShowIntro();
    } else {
      updateRun(runtime, program, action);
    }
  }

  const swipeHandlers = useSwipeHandlers(direction => {
    // Leaving the steps, in either direction, takes a button press.
    if (program.steps[stepIndex + direction]) {
      applyAction(direction > 0 ? 'skip' : 'back');
    }
  });

  return (
    <Screen
      header={
        <ProgramHeader
          title={localize(program, 'title')}
          subtitle={t('programs.stepPosition', { step: stepIndex + 1, total })}
        />
      }
      footer={<StepControls program={program} onCount={countTap} onAction={applyAction} />}
    >
      <StepSegments stepIndex={stepIndex} stepCount={total} />
      <View testID="step-pager" style={styles.pager} {...swipeHandlers}>
        {step && <StepPage key={stepIndex} step={step} />}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, userSelect: 'none' } });
