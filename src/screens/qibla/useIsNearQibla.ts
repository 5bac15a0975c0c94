import { useEffect, useState } from 'react';
import { isNearQibla } from '../../domain/qibla/isNearQibla';
import { useServices } from '../../hooks/useRuntime';

/** Triggers one haptic on each entry. `turnDegrees` is null while there is no heading. */
export function useIsNearQibla(turnDegrees: number | null): boolean {
  const { haptics } = useServices();
  const [wasNear, setWasNear] = useState(false);
  const isNear = turnDegrees !== null && isNearQibla(turnDegrees, wasNear);
  if (isNear !== wasNear) {
    setWasNear(isNear);
  }
  useEffect(() => {
    if (isNear) {
      haptics.trigger('success');
    }
  }, [isNear, haptics]);
  return isNear;
}
