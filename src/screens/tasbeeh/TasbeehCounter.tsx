import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Counter } from '../../components/counter/Counter';
import { UndoRow } from '../../components/counter/UndoRow';
import { Text } from '../../components/ui/Text';
import type { Dhikr } from '../../content/types';
import { getRoundPosition } from '../../domain/tasbeeh/getRoundPosition';
import { isLongDhikr } from '../../domain/tasbeeh/isLongDhikr';
import { useRuntime } from '../../hooks/useRuntime';
import { useBottomInset } from '../../hooks/useTabBarClearance';
import { countTasbeeh, undoTasbeeh } from '../../tasks/tasbeeh';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '../../theme';
import { TapArea } from './TapArea';

/** The only component of the screen that subscribes to the count. */
export function TasbeehCounter({ dhikr }: { dhikr: Dhikr | undefined }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const count = useStore(runtime.session.tasbeeh, state => state.count);
  const target = dhikr?.citedCount;
  const round = target ? getRoundPosition(count, target) : undefined;
  const isTargetMet = round !== undefined && round.roundCount === target;
  const caption =
    target && round && round.roundNumber > 1 ? t('tasbeeh.round', { ...round, target }) : undefined;
  return (
    <View testID="counter-controls" style={{ paddingBottom: useBottomInset() }}>
      <TapArea style={styles.ring}>
        <Counter
          variant={dhikr && isLongDhikr(dhikr) ? 'smallBeads' : 'beads'}
          count={count}
          target={target}
          caption={caption}
          onPress={() => countTasbeeh(runtime)}
        />
      </TapArea>
      <View style={styles.footer}>
        <UndoRow canUndo={count > 0} onUndo={() => undoTasbeeh(runtime)}>
          <TapArea style={styles.hint}>
            <Text
              variant={isTargetMet ? 'captionStrong' : 'caption'}
              color={isTargetMet ? 'goldText' : 'textSecondary'}
              isCentered
            >
              {t(isTargetMet ? 'tasbeeh.targetMetHint' : 'tasbeeh.countHint')}
            </Text>
          </TapArea>
        </UndoRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', paddingTop: spacing.sm },
  footer: { paddingHorizontal: SCREEN_PADDING },
  // Holds two lines at the largest scale, so that a longer hint does not move the counter.
  hint: { alignSelf: 'stretch', minHeight: MIN_TOUCH_SIZE + spacing.md, justifyContent: 'center' },
});
