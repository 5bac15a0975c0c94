import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientCard } from '../../components/ui/GradientCard';
import { Text } from '../../components/ui/Text';
import type { Location } from '../../domain/location/types';
import type { PrayerDay, PrayerOccurrence } from '../../domain/prayer/types';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { formatPrayerName, isJumuah } from '../../i18n/formatPrayerName';
import { spacing } from '../../theme';
import { Countdown } from './Countdown';
import { SunPath } from './SunPath';

interface NextPrayerCardProps {
  nextPrayer: PrayerOccurrence;
  day: PrayerDay;
  location: Location;
}

export function NextPrayerCard({ nextPrayer, day, location }: NextPrayerCardProps): ReactElement {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const { prayer, time, localDate } = nextPrayer;
  const isDaytime = useDeviceState(
    ({ now }) => now >= day.times.sunrise && now < day.times.maghrib,
  );
  const isTomorrow = localDate > day.localDate;
  return (
    <GradientCard
      gradient={isDaytime ? 'day' : 'night'}
      accessible
      testID="next-prayer"
      style={styles.card}
    >
      <View style={styles.row}>
        <Text variant="secondary" color="onGradientSecondary">
          {t(isTomorrow ? 'today.nextPrayerTomorrow' : 'today.nextPrayer')}
        </Text>
        <Countdown target={time} />
      </View>
      <View style={styles.row}>
        <Text variant={isJumuah(prayer, localDate) ? 'heading' : 'display'} color="onGradient">
          {formatPrayerName(t, prayer, localDate)}
        </Text>
        <Text variant="display" color="onGradient">
          {formatTime(time, location.tz)}
        </Text>
      </View>
      <SunPath day={day} location={location} />
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
