import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useIsAwaitingFix } from '../../hooks/useIsAwaitingFix';
import { AwaitingFixCard } from '../../components/location/AwaitingFixCard';
import { LocationNotice } from '../../components/location/LocationNotice';
import { NoLocationCards } from './NoLocationCards';
import { PrayerDayCards } from './PrayerDayCards';
import { ProgramSuggestionCard } from './ProgramSuggestionCard';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const location = useActiveLocation();
  const isAwaitingFix = useIsAwaitingFix(location);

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
