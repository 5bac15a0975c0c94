import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { getDivineNameList } from '../../content';
import { useLocale } from '../../hooks/useLocale';
import { formatSourceRef } from '../../i18n/formatSourceRef';
import { spacing } from '../../theme';

export function NamesProvenanceScreen(): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const nameList = getDivineNameList();
  return (
    <Sheet title={t('names.provenance.title')}>
      <Card style={styles.note}>
        <Text>{localize(nameList, 'provenanceNote')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('names.provenance.review')}
        </Text>
      </Card>
      <ListCard>
        {(['contextRefs', 'sourceRefs'] as const).map(field => (
          <ListRow
            key={field}
            icon="book-open-variant"
            tone="gold"
            title={t(`names.provenance.${field}`)}
            subtitle={nameList[field].map(ref => formatSourceRef(t, ref)).join('\n')}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({ note: { gap: spacing.md } });
