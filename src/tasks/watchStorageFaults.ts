import type { Unsubscribe } from '../services/types';
import type { RecordState } from '../store/createRecordStore';
import type { Runtime } from './getRuntime';

/** Raises the storage notice whenever a record reports a fault, and clears it when none has one. */
export function watchStorageFaults({ records, session }: Runtime): Unsubscribe {
  const stores = Object.values(records);
  function updateNotice(state: RecordState<unknown>, previous: RecordState<unknown>): void {
    if (state.fault !== null || previous.fault !== null) {
      const fault = state.fault ?? stores.map(store => store.getState().fault).find(Boolean);
      session.storageNotice.setState({ fault: fault ?? null });
    }
  }
  const subscriptions = stores.map(store => store.subscribe(updateNotice));
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
