import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useActiveLocation, useLocationStatus } from '../../hooks/useActiveLocation';
import { useHasLeftTimeZone } from '../../hooks/useHasLeftTimeZone';
import { AwaitingFixCard } from './AwaitingFixCard';
import { LocationNotice } from './LocationNotice';
import { NoLocationCards } from './NoLocationCards';
import { PrayerDayCards } from './PrayerDayCards';
import { ProgramSuggestionCard } from './ProgramSuggestionCard';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const location = useActiveLocation();
  const status = useLocationStatus();
  const hasLeftZone = useHasLeftTimeZone(location);
  const isAwaitingFix =
    location?.source === 'gps' && hasLeftZone && (status === 'locating' || status === 'idle');

  return (
    <Screen header={<TodayHeader location={location} />}>
      <ScrollBody clears="tabBar">
        {!location && <NoLocationCards />}
        {isAwaitingFix && <AwaitingFixCard />}
        {location && !isAwaitingFix ? (
          <>
            <LocationNotice location={location} />
            <PrayerDayCards location={location} />
          </>
        ) : (
          <ProgramSuggestionCard day={null} />
        )}
      </ScrollBody>
    </Screen>
  );
}
