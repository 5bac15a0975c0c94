import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Counter } from '../../components/counter/Counter';
import { UndoRow } from '../../components/counter/UndoRow';
import { useIsShortWindow } from '../../components/counter/useIsShortWindow';
import { Stepper } from '../../components/ui/Stepper';
import { useRuntime } from '../../hooks/useRuntime';
import { MAX_REPETITION_TARGET } from '../../store/records/progressRecord';
import { countRepetition, setRepetitionTarget, undoRepetition } from '../../tasks/progress';
import { MIN_TOUCH_SIZE, spacing, useTextScales } from '../../theme';
import { useProgress } from './useProgress';

const TARGET_TEXT_WIDTH = 88;
const TARGET_NUMBER_WIDTH = 40;

/** The only component of the screen that subscribes to the repetitions. */
export function RepetitionCounter({ duaId }: { duaId: string }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isShortWindow = useIsShortWindow();
  const { interfaceScale } = useTextScales();
  const repetitions = useProgress(duaId, progress => progress.repetitions);
  const target = useProgress(duaId, progress => progress.target);

  const counter = (
    <Counter
      count={repetitions}
      target={target}
      caption={repetitions > target ? t('memorize.targetMet') : undefined}
      onPress={() => countRepetition(runtime, duaId)}
    />
  );
  return (
    <View testID="counter-controls" style={styles.controls}>
      {!isShortWindow && <View style={styles.centered}>{counter}</View>}
      <UndoRow canUndo={repetitions > 0} onUndo={() => undoRepetition(runtime, duaId)}>
        <View style={isShortWindow && styles.singleRow}>
          {isShortWindow && counter}
          <Stepper
            name={t('memorize.targetName')}
            value={target}
            valueText={isShortWindow ? String(target) : t('memorize.target', { target })}
            valueWidth={isShortWindow ? TARGET_NUMBER_WIDTH : TARGET_TEXT_WIDTH * interfaceScale}
            min={1}
            max={MAX_REPETITION_TARGET}
            onChange={value => setRepetitionTarget(runtime, duaId, value)}
          />
        </View>
      </UndoRow>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  centered: { alignItems: 'center', marginTop: spacing.xs },
  singleRow: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginStart: spacing.sm,
    marginEnd: -MIN_TOUCH_SIZE,
  },
});
