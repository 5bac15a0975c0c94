import type { RecordValues } from '../../src/store/createRecordStores';
import { settingsRecord, type Settings } from '../../src/store/records/settingsRecord';
import type { StorageBackend } from './createFakeStorage';

export type RecordSeeds = Partial<Omit<RecordValues, 'settings'> & { settings: Partial<Settings> }>;

/** Writes records in the stored format. Settings that are left out take their defaults. */
export function seedRecords(items: StorageBackend, { settings, ...others }: RecordSeeds) {
  const records = settings
    ? { ...others, settings: { ...settingsRecord.defaultValue, ...settings } }
    : others;
  for (const [key, data] of Object.entries(records)) {
    items.set(key, JSON.stringify({ version: 1, data }));
  }
}
