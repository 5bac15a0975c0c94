import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradeBadge } from '../../components/dua/GradeBadge';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import type { Dua } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';

/** The title, grade and cited count, beside the button for the reading options. */
export function DuaTitle({ dua }: { dua: Dua }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {useLocale().localize(dua, 'title')}
        </Text>
        <View style={styles.badges}>
          <GradeBadge grade={dua.grade} />
          {dua.citedCount !== undefined && (
            <Badge
              icon="repeat"
              tone="gold"
              label={t('dua.citedCount', { count: dua.citedCount })}
            />
          )}
        </View>
      </View>
      <IconButton
        icon="format-size"
        label={t('dua.options.title')}
        onPress={() => navigation.navigate('ReaderOptions')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs, paddingStart: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
