import type { Services } from '../services/Services';
import { createRecordStores, type RecordStores } from '../store/createRecordStores';
import { createSessionStores, type SessionStores } from '../store/createSessionStores';

/** What every task operates on. */
export interface Runtime {
  services: Services;
  records: RecordStores;
  session: SessionStores;
  /** The tail of the serialised reminder rebuilds. */
  reminderQueue: Promise<void>;
  /** Incremented to discard the result of a location request that is in flight. */
  locationRequestId: number;
}

const runtimes = new WeakMap<Services, Runtime>();

/** One runtime per `services`, so that the interface and a headless task share their stores. */
export function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? {
    services,
    records: createRecordStores(services),
    session: createSessionStores(services),
    reminderQueue: Promise.resolve(),
    locationRequestId: 0,
  };
  runtimes.set(services, runtime);
  return runtime;
}
