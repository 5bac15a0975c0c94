import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationFailureNote } from '../../components/location/LocationFailureNote';
import { Note } from '../../components/ui/Note';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import type { Location } from '../../domain/location/types';
import { haveSameOffset } from '../../domain/time/zone';
import { useDeviceState } from '../../hooks/useDeviceState';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';
import { CompassPanel } from './CompassPanel';
import { GpsButton } from './GpsButton';

interface BearingViewProps {
  location: Location;
  isKaabaNearby: boolean;
}

/** The compass, with whatever limits the trust in its bearing. */
export function BearingView({ location, isKaabaNearby }: BearingViewProps): ReactElement {
  const { t } = useTranslation();
  const isLocalZone = useDeviceState(({ now, timeZone }) =>
    haveSameOffset(now, location.tz, timeZone),
  );
  const isChosenCity = location.source === 'manual';
  const city = formatLocationLabel(t, location);
  return (
    <ScrollBody>
      {isChosenCity && !isLocalZone && (
        <Note icon="airplane" message={t('qibla.notes.foreignZone', { city })} />
      )}
      {isKaabaNearby && <Note icon="map-marker-radius-outline" message={t('qibla.notes.nearby')} />}
      <CompassPanel location={location} />
      <LocationFailureNote />
      {isChosenCity && (
        <>
          <Text variant="secondary" color="textSecondary" isCentered>
            {t('qibla.notes.chosenCity', { city })}
          </Text>
          <GpsButton variant="outline" label={t('location.allow')} />
        </>
      )}
    </ScrollBody>
  );
}
