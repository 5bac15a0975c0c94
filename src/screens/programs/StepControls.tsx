import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Counter } from '../../components/counter/Counter';
import { UndoRow } from '../../components/counter/UndoRow';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import type { Program } from '../../content/types';
import { canUndoRun, type RunAction } from '../../domain/programs/reduceRun';
import { useRun } from '../../hooks/useRun';

interface StepControlsProps {
  program: Program;
  onCount(): void;
  onAction(action: RunAction): void;
}

/** The only component of a step that subscribes to the count. */
export function StepControls({ program, onCount, onAction }: StepControlsProps): ReactElement {
  const { t } = useTranslation();
  const { stepIndex, count, canUndo } = useRun(program, run => ({
    stepIndex: run.stepIndex,
    count: run.count,
    canUndo: canUndoRun(run),
  }));
  const isLastStep = stepIndex === program.steps.length - 1;
  return (
    <View testID="counter-controls">
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t(stepIndex === 0 ? 'programs.showIntro' : 'programs.previous')}
          onPress={() => onAction('back')}
        />
        <Counter count={count} target={program.steps[stepIndex]?.count} onPress={onCount} />
        <IconButton
          icon={isLastStep ? 'check' : 'chevron-right'}
          label={t(isLastStep ? 'programs.finish' : 'programs.skip')}
          onPress={() => onAction('skip')}
        />
      </View>
      <UndoRow canUndo={canUndo} onUndo={() => onAction('undo')}>
        <Text variant="caption" color="textSecondary" isCentered>
          {t('programs.countHint')}
        </Text>
      </UndoRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
