import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Note } from '../../components/ui/Note';
import type { Location } from '../../domain/location/types';
import { calculateDeclination } from '../../domain/qibla/calculateDeclination';
import { calculateQiblaBearing } from '../../domain/qibla/calculateQiblaBearing';
import { calculateTurn, roundDegrees } from '../../domain/qibla/degrees';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { Compass } from './Compass';
import { DetailsCard } from './DetailsCard';
import { Instruction } from './Instruction';
import { useCompass } from './useCompass';
import { useIsNearQibla } from './useIsNearQibla';

/** Everything that depends on the sensor. */
export function CompassPanel({ location }: { location: Location }): ReactElement {
  const { t } = useTranslation();
  const { reading, animatedHeading } = useCompass();
  const now = useDeviceState(state => state.now);
  const declination = useMemo(() => calculateDeclination(location, now), [location, now]);
  const bearing = calculateQiblaBearing(location);
  const heading = reading.status === 'working' ? reading.magneticHeading + declination : null;
  const turnDegrees = heading === null ? null : calculateTurn(heading, bearing);
  const isNear = useIsNearQibla(turnDegrees);
  useKeepAwake();

  return (
    <>
      <Instruction reading={reading} bearing={bearing} turnDegrees={turnDegrees} isNear={isNear} />
      <Compass
        heading={heading}
        animatedHeading={animatedHeading}
        declination={declination}
        bearing={bearing}
        status={reading.status}
        isNear={isNear}
      />
      {reading.status === 'unavailable' && (
        <Note
          icon="compass-off-outline"
          message={t('qibla.notes.noSensor', {
            magneticBearing: roundDegrees(bearing - declination),
          })}
        />
      )}
      <DetailsCard
        location={location}
        bearing={bearing}
        status={reading.status}
        accuracy={reading.status === 'working' ? reading.accuracy : null}
      />
    </>
  );
}
