import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { TIME_NAMES, type PrayerDay, type PrayerOccurrence } from '../../domain/prayer/types';
import type { TimeZone } from '../../domain/time/types';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';
import { PrayerRow } from './PrayerRow';
import { SunriseRow } from './SunriseRow';

interface PrayerListProps {
  day: PrayerDay;
  nextPrayer: PrayerOccurrence;
  tz: TimeZone;
}

export function PrayerList({ day, nextPrayer, tz }: PrayerListProps): ReactElement {
  const formatTime = useTimeFormatter();
  return (
    <Card style={styles.card}>
      {TIME_NAMES.map(name => {
        const time = {
          text: formatTime(day.times[name], tz),
          isEstimated: day.estimatedTimes.includes(name),
        };
        return name === 'sunrise' ? (
          <SunriseRow key={name} time={time} />
        ) : (
          <PrayerRow
            key={name}
            prayer={name}
            localDate={day.localDate}
            time={time}
            isNext={nextPrayer.prayer === name && nextPrayer.localDate === day.localDate}
          />
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 6 } });
