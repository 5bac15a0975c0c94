import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArabicText } from '../../components/ui/ArabicText';
import { Card } from '../../components/ui/Card';
import { StarDivider } from '../../components/ui/StarDivider';
import { Text } from '../../components/ui/Text';
import ayahs from '../../content/ayahs.json';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { spacing } from '../../theme';

export function NameCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ArabicText>{ayahs.appName.arabic}</ArabicText>
      <Text variant="caption" color="goldText" isCentered>
        {formatSourceRef(t, ayahs.appName.sourceRef)}
      </Text>
      <StarDivider />
      <Text isCentered>{t('about.name')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
