import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import type { PrayerRakah } from '../../content/types';
import type { Location } from '../../domain/location/types';
import { getPrayerWindow } from '../../domain/prayer/getPrayerWindow';
import type { Prayer } from '../../domain/prayer/types';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useLocale } from '../../hooks/useLocale';
import { usePrayerDay } from '../../hooks/usePrayerDay';
import { useSetting } from '../../hooks/useSetting';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { spacing } from '../../theme';

interface WindowCardProps {
  prayer: Prayer;
  guide: PrayerRakah;
  location: Location;
}

export function WindowCard({ prayer, guide, location }: WindowCardProps): ReactElement {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const asr = useSetting('asr');
  const day = usePrayerDay(location);
  const { start, end } = getPrayerWindow(day, prayer);
  const elapsedFraction = useDeviceState(({ now }) => (now - start) / Math.max(end - start, 1));
  const windowNote = useLocale().localize(guide, 'windowNote');
  return (
    <Card style={styles.card}>
      <View style={styles.times}>
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {t('prayer.detail.begins')}
          </Text>
          <Text variant="heading">{formatTime(start, location.tz)}</Text>
        </View>
        <View accessible style={styles.end}>
          <Text variant="caption" color="textSecondary">
            {t('prayer.detail.ends')}
          </Text>
          <Text variant="heading">{formatTime(end, location.tz)}</Text>
        </View>
      </View>
      <ProgressBar fraction={elapsedFraction} />
      <Text variant="secondary" color="textSecondary">
        {prayer === 'dhuhr' || prayer === 'asr'
          ? t(`prayer.detail.windows.${prayer}.${asr}`)
          : t(`prayer.detail.windows.${prayer}`)}
      </Text>
      {windowNote ? <Text variant="secondary">{windowNote}</Text> : null}
      {day.estimatedTimes.includes(prayer) && (
        <Text variant="secondary" color="goldText">
          {t('prayer.detail.estimatedNote')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  end: { alignItems: 'flex-end' },
});
