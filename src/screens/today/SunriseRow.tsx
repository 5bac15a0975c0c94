import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { RowTime, type DisplayedTime } from './RowTime';

export function SunriseRow({ time }: { time: DisplayedTime }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <Icon name="weather-sunset-up" color="goldText" />
      <Text variant="secondary" color="textSecondary" style={styles.name}>
        {t('prayer.names.sunrise')}
      </Text>
      <RowTime time={time} color="textSecondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 36,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.md,
    paddingEnd: MIN_TOUCH_SIZE,
  },
  name: { flex: 1 },
});
