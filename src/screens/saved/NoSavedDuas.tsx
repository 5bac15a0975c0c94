import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OpenLibraryButton } from '../../components/dua/OpenLibraryButton';
import { ArabicText } from '../../components/ui/ArabicText';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { StarDivider } from '../../components/ui/StarDivider';
import { Text } from '../../components/ui/Text';
import { TranslationText } from '../../components/ui/TranslationText';
import { findDua } from '../../content';
import { useVisibleLayers } from '../../hooks/useVisibleLayers';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { spacing } from '../../theme';

const AYAH_DUA_ID = 'rabbana-taqabbal-minna';

export function NoSavedDuas(): ReactElement {
  const { t } = useTranslation();
  const { showTranslation } = useVisibleLayers();
  const ayah = findDua(AYAH_DUA_ID);
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <EmptyState
        icon="bookmark-outline"
        title={t('library.saved.empty.title')}
        message={t('library.saved.empty.message')}
      />
      {ayah && (
        <Card style={styles.ayah}>
          <ArabicText size={24}>{ayah.arabic}</ArabicText>
          <StarDivider />
          {showTranslation && <TranslationText>{ayah.translation}</TranslationText>}
          <Text variant="caption" color="goldText" isCentered>
            {formatSourceRef(t, ayah.sourceRefs[0])}
          </Text>
        </Card>
      )}
      <OpenLibraryButton />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
  ayah: { gap: spacing.sm },
});
