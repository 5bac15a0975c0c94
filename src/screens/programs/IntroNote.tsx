import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { ListCard } from '../../components/ui/ListCard';
import { Text } from '../../components/ui/Text';
import type { Program } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';

/** One section per paragraph of `introNote`, in its order. */
const SECTIONS = [
  { key: 'selection', icon: 'check-decagram-outline' },
  { key: 'omissions', icon: 'information-outline' },
  { key: 'counts', icon: 'repeat' },
] as const;

export function IntroNote({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const paragraphs = useLocale().localize(program, 'introNote').split('\n\n');
  return (
    <ListCard>
      {SECTIONS.map(({ key, icon }, index) => (
        <View key={key} style={styles.section}>
          <View style={styles.titleRow}>
            <Icon name={icon} size={18} />
            <Text role="heading" variant="label" color="primary">
              {t(`programs.note.${key}`)}
            </Text>
          </View>
          <Text variant="secondary">{paragraphs[index]}</Text>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, padding: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
