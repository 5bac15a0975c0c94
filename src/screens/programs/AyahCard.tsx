import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArabicText } from '../../components/ui/ArabicText';
import { GradientCard } from '../../components/ui/GradientCard';
import { StarDivider } from '../../components/ui/StarDivider';
import { Text } from '../../components/ui/Text';
import { TranslationText } from '../../components/ui/TranslationText';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { spacing } from '../../theme';

/** The closing sentence of the ayah. */
const AYAH = {
  sourceRef: 'quran:13:28',
  arabic: 'أَلَا بِذِكْرِ اللَّهِ تَطْمَئِنُّ الْقُلُوبُ',
  translation: 'Truly, it is by remembering Allah that hearts come to rest.',
} as const;

export function AyahCard(): ReactElement {
  const { t } = useTranslation();
  const { showTranslation } = useVisibleLayers();
  return (
    <GradientCard gradient="day" style={styles.card}>
      <ArabicText color="onGradientGold">{AYAH.arabic}</ArabicText>
      <StarDivider />
      {showTranslation && <TranslationText color="onGradient">{AYAH.translation}</TranslationText>}
      <Text variant="caption" color="onGradientSecondary" isCentered>
        {formatSourceRef(t, AYAH.sourceRef)}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
