import type { Location } from '../domain/location/types';
import { hasLeftTimeZone } from '../domain/travel/hasLeftTimeZone';
import { useDeviceState } from './useDeviceState';

export function useHasLeftTimeZone(location: Location | null): boolean {
  return useDeviceState(
    ({ now, timeZone }) => location !== null && hasLeftTimeZone(location, timeZone, now),
  );
}
