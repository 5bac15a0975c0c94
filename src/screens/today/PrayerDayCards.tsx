import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import type { Location } from '../../domain/location/types';
import { calculatePrayerDay } from '../../domain/prayer/calculatePrayerDay';
import { findNextPrayer } from '../../domain/prayer/findNextPrayer';
import type { CalculationSettings } from '../../domain/prayer/types';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useToday } from '../../hooks/usePrayerDay';
import { EstimatedTimesNote } from './EstimatedTimesNote';
import { NextPrayerCard } from './NextPrayerCard';
import { NightCard } from './NightCard';
import { PrayerList } from './PrayerList';
import { ProgramSuggestionCard } from './ProgramSuggestionCard';
import { WeatherMomentCard } from './WeatherMomentCard';

interface CardsProps {
  location: Location;
  settings: CalculationSettings;
}

const Cards = memo(function CardColumn({ location, settings }: CardsProps): ReactElement {
  const today = useToday(location);
  const day = useMemo(
    () => calculatePrayerDay(today, location, settings),
    [today, location, settings],
  );
  const nextPrayer = useDeviceState(({ now }) => findNextPrayer(now, location, settings));
  return (
    <>
      <NextPrayerCard nextPrayer={nextPrayer} day={day} location={location} />
      <PrayerList day={day} nextPrayer={nextPrayer} tz={location.tz} />
      <EstimatedTimesNote day={day} />
      <WeatherMomentCard />
      <ProgramSuggestionCard day={day} />
      <NightCard day={day} location={location} settings={settings} />
    </>
  );
});

/** Today stays mounted under Settings, so a tap there must not wait for these cards. */
export function PrayerDayCards({ location }: { location: Location }): ReactElement {
  return <Cards location={location} settings={useDeferredValue(useCalculationSettings())} />;
}
