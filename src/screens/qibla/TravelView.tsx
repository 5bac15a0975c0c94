import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationButtons } from '../../components/location/LocationButtons';
import { Button } from '../../components/ui/Button';
import type { Location } from '../../domain/location/types';
import { useIsAwaitingFix } from '../../hooks/useIsAwaitingFix';
import { useRuntime } from '../../hooks/useRuntime';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';
import { keepChosenCity } from '../../tasks/keepChosenCity';
import { NoBearingView } from './NoBearingView';

/** Replaces the compass after the device has left the zone of `location`. */
export function TravelView({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <NoBearingView
      icon="airplane"
      title={t('qibla.travel.title')}
      message={t(useIsAwaitingFix(location) ? 'qibla.travel.waiting' : 'qibla.travel.message')}
    >
      <LocationButtons />
      {location.source === 'manual' && (
        <Button
          variant="plain"
          label={t('qibla.travel.keep', { city: formatLocationLabel(t, location) })}
          onPress={() => keepChosenCity(runtime)}
        />
      )}
    </NoBearingView>
  );
}
