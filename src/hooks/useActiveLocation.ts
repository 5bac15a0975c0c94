import { useStore } from 'zustand';
import type { Location } from '../domain/location/types';
import type { LocationStatus } from '../store/createSessionStores';
import { useRecord } from './useRecord';
import { useRuntime } from './useRuntime';

/** The current location, else home. */
export function useActiveLocation(): Location | null {
  const current = useRecord('currentLocation', location => location);
  const home = useRecord('homeLocation', location => location);
  return current ?? home;
}

export function useLocationStatus(): LocationStatus {
  return useStore(useRuntime().session.location, state => state.status);
}
