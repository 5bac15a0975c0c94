import { useShallow } from 'zustand/react/shallow';
import type { CalculationSettings } from '../domain/prayer/types';
import type { Settings } from '../store/records/settingsRecord';
import { useRecord } from './useRecord';

/** The settings that prayer times depend on, with a stable identity. */
export function useCalculationSettings(): CalculationSettings {
  return useRecord(
    'settings',
    useShallow(({ method, asr, highLat, corrections }: Settings) => ({
      method,
      asr,
      highLat,
      corrections,
    })),
  );
}
