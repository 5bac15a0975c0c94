import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArabicText } from '../../components/ui/ArabicText';
import { GradientCard } from '../../components/ui/GradientCard';
import { StarDivider } from '../../components/ui/StarDivider';
import { Text } from '../../components/ui/Text';
import { TranslationText } from '../../components/ui/TranslationText';
import ayahs from '../../content/ayahs.json';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { spacing } from '../../theme';

export function AyahCard(): ReactElement {
  const { t } = useTranslation();
  const { showTranslation } = useVisibleLayers();
  return (
    <GradientCard gradient="day" style={styles.card}>
      <ArabicText color="onGradientGold">{ayahs.remembrance.arabic}</ArabicText>
      <StarDivider />
      {showTranslation && (
        <TranslationText color="onGradient">{ayahs.remembrance.translation}</TranslationText>
      )}
      <Text variant="caption" color="onGradientSecondary" isCentered>
        {formatSourceRef(t, ayahs.remembrance.sourceRef)}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
