import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RakahDiamonds } from '../../components/prayer/RakahDiamonds';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import type { PrayerRakah } from '../../content/types';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../theme';

export function UnitsCard({ guide }: { guide: PrayerRakah }): ReactElement {
  const { t } = useTranslation();
  const { localize } = useLocale();
  const note = localize(guide, 'note');
  return (
    <ListCard>
      {guide.units.map((unit, index) => {
        const summary = `${localize(unit, 'rulingLabel')} · ${t('prayer.rakahs', { count: unit.count })}`;
        return (
          <ListRow
            key={index}
            title={localize(unit, 'name')}
            subtitle={[summary, localize(unit, 'note')].filter(Boolean).join('\n')}
            trailing={<RakahDiamonds unit={unit} scale={1.25} />}
          />
        );
      })}
      {note ? (
        <View style={styles.note}>
          <Text variant="secondary" color="textSecondary">
            {note}
          </Text>
        </View>
      ) : null}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
