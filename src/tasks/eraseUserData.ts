import type { Runtime } from './getRuntime';
import { cancelLocationRequest } from './refreshLocation';
import { synchronizeRecords } from './synchronizeRecords';

/** Deletes every record and backup. Rejects, with the records unchanged, if the storage fails. */
export async function eraseUserData(runtime: Runtime): Promise<void> {
  const { services, records, session } = runtime;
  cancelLocationRequest(runtime);
  await runtime.reminderQueue;
  await synchronizeRecords(runtime);
  await services.storage.clear();
  // After travel, Today answers the first cancellation with a new request.
  cancelLocationRequest(runtime);
  Object.values(records).forEach(record => record.reset());
  session.banners.setState({ queue: [] });
  session.tasbeeh.setState(session.tasbeeh.getInitialState());
}
