import type { Settings } from '../store/records/settingsRecord';
import type { Runtime } from './getRuntime';

/** Use the function form when the change depends on the current settings. */
export type SettingsChange = Partial<Settings> | ((settings: Settings) => Partial<Settings>);

export function updateSettings({ records }: Runtime, change: SettingsChange): void {
  records.settings.update(settings => ({
    ...settings,
    ...(typeof change === 'function' ? change(settings) : change),
  }));
}
