import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import type { Program } from '../../content/types';
import { useRunSummary } from '../../hooks/useRunSummary';
import { useRuntime } from '../../hooks/useRuntime';
import { updateRun } from '../../tasks/programRuns';
import { spacing } from '../../theme';
import { IntroNote } from './IntroNote';
import { ProgramBanner } from './ProgramBanner';
import { ProgramHeader } from './ProgramHeader';
import { useProgramSubtitle } from './useProgramSubtitle';

interface IntroViewProps {
  program: Program;
  onStart(): void;
}

export function IntroView({ program, onStart }: IntroViewProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { status } = useRunSummary(program);

  function restartRun(): void {
    updateRun(runtime, program, 'restart');
    onStart();
  }

  const footer =
    status === 'inProgress' ? (
      <View style={styles.actions}>
        <Button
          variant="outline"
          label={t('programs.restart')}
          onPress={restartRun}
          style={styles.action}
        />
        <Button label={t('common.continue')} onPress={onStart} style={styles.action} />
      </View>
    ) : (
      <Button
        label={t(status === 'completed' ? 'programs.restart' : 'programs.begin')}
        onPress={restartRun}
      />
    );

  return (
    <Screen header={<ProgramHeader title={t('programs.introTitle')} />} footer={footer}>
      <ScrollBody clears="footer">
        <ProgramBanner program={program} subtitle={useProgramSubtitle(program)} />
        <IntroNote program={program} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
