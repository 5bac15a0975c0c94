import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { createThemedStyles, radii, SCREEN_PADDING, spacing } from '../../theme';

const STEPS = ['school', 'method', 'location'] as const;

interface StepLayoutProps {
  step: (typeof STEPS)[number];
  footer: ReactNode;
  onSkip?(): void;
  children: ReactNode;
}

export function StepLayout({ step, footer, onSkip, children }: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const stepIndex = STEPS.indexOf(step);
  const header = (
    <View style={styles.header}>
      <View style={styles.headerStart}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, total: STEPS.length })}
        style={styles.progress}
      >
        {STEPS.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <View style={styles.headerEnd}>
        {onSkip && (
          <Button variant="plain" isCompact label={t('onboarding.skip')} onPress={onSkip} />
        )}
      </View>
    </View>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody clears="footer">
        <View style={styles.introduction}>
          <Text role="heading" variant="title">
            {t(`onboarding.${step}.title`)}
          </Text>
          <Text color="textSecondary">{t(`onboarding.${step}.message`)}</Text>
        </View>
        {children}
      </ScrollBody>
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.sm,
  },
  headerStart: { flex: 1 },
  headerEnd: { flex: 1, alignItems: 'flex-end' },
  progress: { flexDirection: 'row', gap: 6 },
  segment: { width: 36, height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  reachedSegment: { backgroundColor: colors.gold },
  introduction: { gap: spacing.sm, padding: spacing.xs, paddingVertical: spacing.sm },
}));
