import { useCallback } from 'react';
import type { Settings } from '../store/records/settingsRecord';
import { updateSettings, type SettingsChange } from '../tasks/updateSettings';
import { useRecord } from './useRecord';
import { useRuntime } from './useRuntime';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useRecord('settings', settings => settings[key]);
}

export function useUpdateSettings(): (change: SettingsChange) => void {
  const runtime = useRuntime();
  return useCallback(change => updateSettings(runtime, change), [runtime]);
}
