import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useLocale } from '../../hooks/useLocale';
import { useServices } from '../../hooks/useRuntime';
import { spacing } from '../../theme';
import { CreditRow } from './CreditRow';
import { TANZIL_NOTICE } from './tanzilNotice';

/** The notice is in English, so the Arabic interface shows it behind a disclosure. */
export function TanzilCard(): ReactElement {
  const { t } = useTranslation();
  const { DirectionView } = useServices().views;
  const hasDisclosure = useLocale().language !== 'en';
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <ListCard>
      <CreditRow creditId="tanzil" />
      {hasDisclosure && (
        <ListRow
          title={t('about.tanzilNotice')}
          aria-expanded={isExpanded}
          trailing={
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(!hasDisclosure || isExpanded) && (
        <DirectionView direction="ltr">
          <View style={styles.notice}>
            <Text
              variant="caption"
              color="textSecondary"
              accessibilityLanguage="en"
              style={styles.noticeText}
            >
              {TANZIL_NOTICE}
            </Text>
          </View>
        </DirectionView>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.lg },
  noticeText: { writingDirection: 'ltr' },
});
