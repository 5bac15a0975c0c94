import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import type { Location } from '../../domain/location/types';
import { calculateNightDivisions } from '../../domain/prayer/calculateNightDivisions';
import { calculatePrayerDay } from '../../domain/prayer/calculatePrayerDay';
import type { CalculationSettings, PrayerDay } from '../../domain/prayer/types';
import { addDays } from '../../domain/time/localDate';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useTimeFormatter } from '../../hooks/useTimeFormatter';

interface NightCardProps {
  day: PrayerDay;
  location: Location;
  settings: CalculationSettings;
}

const DIVISIONS = [
  { key: 'middle', icon: 'circle-half-full' },
  { key: 'lastThird', icon: 'moon-waning-crescent' },
] as const;

/** The divisions of the night in progress, which until Fajr is yesterday's, else the coming one. */
export function NightCard({ day, location, settings }: NightCardProps): ReactElement {
  const { t } = useTranslation();
  const formatTime = useTimeFormatter();
  const isBeforeFajr = useDeviceState(({ now }) => now < day.times.fajr);
  const divisions = useMemo(
    () =>
      calculateNightDivisions(
        isBeforeFajr ? calculatePrayerDay(addDays(day.localDate, -1), location, settings) : day,
      ),
    [isBeforeFajr, day, location, settings],
  );
  return (
    <ListCard>
      {DIVISIONS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`today.night.${key}`)}
          trailing={<Text variant="bodyStrong">{formatTime(divisions[key], location.tz)}</Text>}
        />
      ))}
    </ListCard>
  );
}
