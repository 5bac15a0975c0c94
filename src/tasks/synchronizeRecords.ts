import type { Runtime } from './getRuntime';

/** Loads the records that are not loaded and saves those that have unsaved changes. */
export async function synchronizeRecords({ records }: Runtime): Promise<void> {
  await Promise.all(Object.values(records).map(record => record.synchronize()));
}
