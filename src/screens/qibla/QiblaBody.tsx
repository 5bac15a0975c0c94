import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationButtons } from '../../components/location/LocationButtons';
import type { Location } from '../../domain/location/types';
import { classifyProximity } from '../../domain/qibla/classifyProximity';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useHasLeftTimeZone } from '../../hooks/useHasLeftTimeZone';
import { BearingView } from './BearingView';
import { GpsButton } from './GpsButton';
import { NoBearingView } from './NoBearingView';
import { TravelView } from './TravelView';

/** Shows the compass only for a location that gives a trustworthy bearing. */
export function QiblaBody({ location }: { location: Location | null }): ReactElement {
  const { t } = useTranslation();
  const hasLeftZone = useHasLeftTimeZone(location);
  const proximity = useDeviceState(({ now }) => location && classifyProximity(location, now));

  if (!location) {
    return (
      <NoBearingView
        icon="compass-outline"
        title={t('qibla.noLocation.title')}
        message={t('qibla.noLocation.message')}
      >
        <LocationButtons />
      </NoBearingView>
    );
  }
  if (hasLeftZone) {
    return <TravelView location={location} />;
  }
  if (proximity === 'atKaaba') {
    return (
      <NoBearingView
        icon="cube"
        title={t('qibla.atKaaba.title')}
        message={t('qibla.atKaaba.message')}
      >
        <GpsButton variant="outline" label={t('qibla.updatePosition')} />
      </NoBearingView>
    );
  }
  if (proximity === 'indeterminate') {
    return (
      <NoBearingView
        icon="map-marker-radius-outline"
        title={t('qibla.inMecca.title')}
        message={t(`qibla.inMecca.${location.source}`)}
      >
        <GpsButton
          label={t(location.source === 'gps' ? 'qibla.updatePosition' : 'location.allow')}
        />
      </NoBearingView>
    );
  }
  return <BearingView location={location} isKaabaNearby={proximity === 'nearby'} />;
}
