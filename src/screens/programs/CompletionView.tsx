import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import type { Program } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { useRunDescription } from '../../hooks/useRunDescription';
import { useRuntime } from '../../hooks/useRuntime';
import { updateRun } from '../../tasks/programRuns';
import { spacing } from '../../theme';
import { AyahCard } from './AyahCard';
import { FadeInView } from './FadeInView';
import { StepSegments } from './StepSegments';
import { useAnnouncement } from './useAnnouncement';
import type { BurstGuard } from './useBurstGuard';

interface CompletionViewProps {
  program: Program;
  /** The buttons appear where the counter was, so an overshooting tap must not press them. */
  burstGuard: BurstGuard;
}

export function CompletionView({ program, burstGuard }: CompletionViewProps): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const title = useLocale().localize(program, 'title');
  const subtitle = useRunDescription(program) ?? undefined;
  const stepCount = program.steps.length;
  useAnnouncement(t('programs.completion.message'));
  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} dismissal="close" />}
      footer={
        <>
          <Button
            label={t('common.done')}
            onPress={() => burstGuard.filterTap(navigation.goBack)}
          />
          <Button
            variant="plain"
            isCompact
            icon="undo-variant"
            label={t('programs.completion.undo')}
            onPress={() => burstGuard.filterTap(() => updateRun(runtime, program, 'undo'))}
          />
        </>
      }
    >
      <StepSegments stepIndex={stepCount} stepCount={stepCount} />
      <FadeInView>
        <ScrollBody clears="footer" contentContainerStyle={styles.content}>
          <EmptyState
            icon="check"
            title={t('programs.completion.title')}
            message={t('programs.completion.message')}
          />
          <AyahCard />
        </ScrollBody>
      </FadeInView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center', gap: spacing.xl } });
