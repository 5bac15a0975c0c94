import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Dua } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';

interface VerificationNoteProps {
  dua: Dua;
  onExpand(): void;
}

export function VerificationNote({ dua, onExpand }: VerificationNoteProps): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleNote(): void {
    if (!isExpanded) {
      onExpand();
    }
    setIsExpanded(!isExpanded);
  }

  return (
    <View>
      <Touchable
        label={t('dua.note.title')}
        aria-expanded={isExpanded}
        onPress={toggleNote}
        style={styles.toggle}
      >
        <Text variant="bodyStrong" color="primary" style={styles.title}>
          {t('dua.note.title')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={styles.body}>
          <Text>{localize(dua, 'verificationNote')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('dua.note.review')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  body: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
