import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DeviceState } from '../store/createSessionStores';
import { useRuntime } from './useRuntime';

/** Selects from the clock and zone, and renders again only when the selection changes shallowly. */
export function useDeviceState<Selection>(select: (state: DeviceState) => Selection): Selection {
  return useStore(useRuntime().session.device, useShallow(select));
}
