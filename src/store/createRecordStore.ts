import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/Services';
import { decodeRecord } from './decodeRecord';
import type { RecordDefinition } from './RecordDefinition';

export type RecordFault = 'readFailed' | 'writeFailed' | 'newerVersion';

export interface RecordState<Value> {
  value: Value;
  /** False until a read has succeeded; `value` is then the default plus any updates. */
  isLoaded: boolean;
  fault: RecordFault | null;
}

type Updater<Value> = (value: Value) => Value;

export interface RecordStore<Value> extends Pick<
  StoreApi<RecordState<Value>>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  getValue(): Value;
  /** Applies `updater` now and saves. Before loading, it is applied again to the stored value. */
  update(updater: Updater<Value>): void;
  /** Reads the record if that has not yet succeeded, then writes any change. Never rejects. */
  synchronize(): Promise<void>;
  /** Returns to the default value without writing, for use after the storage was cleared. */
  reset(): void;
}

export function createRecordStore<Value>(
  definition: RecordDefinition<Value>,
  { storage, clock }: Pick<Services, 'storage' | 'clock'>,
): RecordStore<Value> {
  const { key, version, defaultValue, isDisposable } = definition;
  const { getState, getInitialState, setState, subscribe } = createStore<RecordState<Value>>(
    () => ({ value: defaultValue, isLoaded: false, fault: null }),
  );
  let earlyUpdaters: Updater<Value>[] = [];
  let storedValue = defaultValue;
  let textToBackUp: string | null = null;
  let operationQueue = Promise.resolve();

  async function readRecord(): Promise<void> {
    const storedText = await storage.getItem(key);
    const { value, isLossy, isNewerVersion } = decodeRecord(storedText, definition);
    storedValue = value;
    textToBackUp = isLossy && !isDisposable ? storedText : null;
    setState({
      value: earlyUpdaters.reduce((result, updater) => updater(result), value),
      isLoaded: true,
      fault: isNewerVersion && !isDisposable ? 'newerVersion' : null,
    });
    earlyUpdaters = [];
  }

  async function writeRecord(): Promise<void> {
    const { value, fault } = getState();
    if (fault === 'newerVersion') {
      return;
    }
    if (value !== storedValue) {
      if (textToBackUp !== null) {
        await storage.setItem(`${key}.backup.${clock.now()}`, textToBackUp);
        textToBackUp = null;
      }
      await storage.setItem(key, JSON.stringify({ version, data: value }));
      storedValue = value;
    }
    if (fault !== null) {
      setState({ fault: null });
    }
  }

  function synchronize(): Promise<void> {
    operationQueue = operationQueue
      .then(() => (getState().isLoaded ? undefined : readRecord()))
      .then(writeRecord)
      .catch(() => setState({ fault: getState().isLoaded ? 'writeFailed' : 'readFailed' }));
    return operationQueue;
  }

  return {
    getState,
    getInitialState,
    subscribe,
    synchronize,
    getValue: () => getState().value,
    update(updater) {
      if (!getState().isLoaded) {
        earlyUpdaters.push(updater);
      }
      setState({ value: updater(getState().value) });
      synchronize();
    },
    reset() {
      earlyUpdaters = [];
      storedValue = defaultValue;
      textToBackUp = null;
      setState({ value: defaultValue, isLoaded: true, fault: null });
    },
  };
}
