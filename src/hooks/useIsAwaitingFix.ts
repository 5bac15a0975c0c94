import type { Location } from '../domain/location/types';
import { useLocationStatus } from './useActiveLocation';
import { useHasLeftTimeZone } from './useHasLeftTimeZone';

/** True after a change of zone with a GPS location, until a fix arrives or the request fails. */
export function useIsAwaitingFix(location: Location | null): boolean {
  const status = useLocationStatus();
  const hasLeftZone = useHasLeftTimeZone(location);
  return location?.source === 'gps' && hasLeftZone && (status === 'locating' || status === 'idle');
}
