import { useStore } from 'zustand';
import type { RecordStore } from '../store/createRecordStore';
import type { RecordStores, RecordValues } from '../store/createRecordStores';
import { useRuntime } from './useRuntime';

/** Renders again only when the selected part of the record changes, by identity. */
export function useRecord<Key extends keyof RecordValues, Selection>(
  key: Key,
  select: (value: RecordValues[Key]) => Selection,
): Selection {
  const records: RecordStores = useRuntime().records;
  const store: RecordStore<RecordValues[Key]> = records[key];
  return useStore(store, state => select(state.value));
}
