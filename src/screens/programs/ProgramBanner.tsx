import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PROGRAM_ICONS } from '../../components/programs/programIcons';
import { ArabicText } from '../../components/ui/ArabicText';
import { GradientCard } from '../../components/ui/GradientCard';
import { IconBadge } from '../../components/ui/IconBadge';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import type { Program, ProgramId } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { useRunSummary } from '../../hooks/useRunSummary';
import { spacing } from '../../theme';

interface ProgramBannerProps {
  program: Program;
  subtitle: string;
}

const NIGHT_GRADIENT_IDS: ProgramId[] = ['evening', 'sleep'];

/** A program's name and progress on a gradient. */
export function ProgramBanner({ program, subtitle }: ProgramBannerProps): ReactElement {
  const { isRtl, localize } = useLocale();
  const summary = useRunSummary(program);
  const fraction = summary.status === 'inProgress' ? summary.stepIndex / program.steps.length : 1;
  return (
    <GradientCard gradient={NIGHT_GRADIENT_IDS.includes(program.id) ? 'night' : 'day'}>
      <View aria-hidden style={styles.ornaments}>
        <IconBadge icon={PROGRAM_ICONS[program.id]} tone="onGradient" />
        {!isRtl && (
          <ArabicText size={28} scale={1} color="onGradientGold">
            {`\u00A0${program.titleArabic}\u00A0`}
          </ArabicText>
        )}
      </View>
      <Text role="heading" variant="heading" color="onGradient">
        {localize(program, 'title')}
      </Text>
      <Text variant="secondary" color="onGradientSecondary">
        {subtitle}
      </Text>
      {summary.status !== 'notStarted' && (
        <View style={styles.progress}>
          <ProgressBar fraction={fraction} trackColor="onGradientFaint" />
        </View>
      )}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  ornaments: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
  },
  progress: { marginTop: spacing.md },
});
