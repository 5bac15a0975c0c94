import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DuaText } from '../../components/dua/DuaText';
import { SourceLine } from '../../components/dua/SourceLine';
import { Card } from '../../components/ui/Card';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { findDua, type ProgramStep } from '../../content';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';
import { FadeInView } from './FadeInView';
import { useAnnouncement } from './useAnnouncement';

/** Key it by step: a new scroll view opens at its top. */
export function StepPage({ step }: { step: ProgramStep }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const dua = findDua(step.duaId);
  if (!dua) {
    throw new Error(`programs.json has a step with unknown duaId "${step.duaId}"`);
  }
  const title = localize(dua, 'title');
  useAnnouncement(title);
  return (
    <FadeInView>
      <ScrollBody testID="step-text" clears="footer">
        <Card style={styles.card}>
          <View>
            <Text role="heading" variant="label" color="goldText" isCentered>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" isCentered>
              {t('programs.repetitions', { count: step.count })}
            </Text>
          </View>
          <DuaText dua={dua} />
          <SourceLine dua={dua} isCentered />
        </Card>
      </ScrollBody>
    </FadeInView>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
