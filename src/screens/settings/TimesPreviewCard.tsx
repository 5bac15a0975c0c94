import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/ui/Text';
import type { Location } from '../../domain/location/types';
import type { Prayer } from '../../domain/prayer/types';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { usePrayerDay } from '../../hooks/usePrayerDay';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { spacing } from '../../theme';
import { formatTodayCaption } from './formatTodayCaption';
import { PreviewCard } from './PreviewCard';

function PrayerTime({ prayer, location }: { prayer: Prayer; location: Location }): ReactElement {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const { times, estimatedTimes } = usePrayerDay(location);
  const name = t(`prayer.names.${prayer}`);
  return (
    <View style={styles.column}>
      <Text variant="title" color="onGradient" scale={1} isCentered>
        {formatTime(times[prayer], location.tz)}
      </Text>
      <Text variant="secondary" color="onGradientGold" isCentered>
        {estimatedTimes.includes(prayer) ? t('settings.estimatedPrayer', { prayer: name }) : name}
      </Text>
    </View>
  );
}

/** Today's times of `prayers` under the current settings. Empty without a location. */
export function TimesPreviewCard({ prayers }: { prayers: Prayer[] }): ReactElement | null {
  const { t } = useTranslation();
  const location = useActiveLocation();
  return (
    location && (
      <PreviewCard caption={formatTodayCaption(t, location)}>
        <View style={styles.row}>
          {prayers.map(prayer => (
            <PrayerTime key={prayer} prayer={prayer} location={location} />
          ))}
        </View>
      </PreviewCard>
    )
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1 },
});
