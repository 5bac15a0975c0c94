import type { ReactElement } from 'react';
import type { Location } from '../../domain/location/types';
import { findNextPrayer } from '../../domain/prayer/findNextPrayer';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useDeviceState } from '../../hooks/useDeviceState';
import { usePrayerDay } from '../../hooks/usePrayerDay';
import { EstimatedTimesNote } from './EstimatedTimesNote';
import { NextPrayerCard } from './NextPrayerCard';
import { NightCard } from './NightCard';
import { PrayerList } from './PrayerList';
import { ProgramSuggestionCard } from './ProgramSuggestionCard';
import { WeatherMomentCard } from './WeatherMomentCard';

export function PrayerDayCards({ location }: { location: Location }): ReactElement {
  const settings = useCalculationSettings();
  const day = usePrayerDay(location);
  const nextPrayer = useDeviceState(({ now }) => findNextPrayer(now, location, settings));
  return (
    <>
      <NextPrayerCard nextPrayer={nextPrayer} day={day} location={location} />
      <PrayerList day={day} nextPrayer={nextPrayer} tz={location.tz} />
      <EstimatedTimesNote day={day} />
      <WeatherMomentCard />
      <ProgramSuggestionCard day={day} />
      <NightCard day={day} location={location} />
    </>
  );
}
