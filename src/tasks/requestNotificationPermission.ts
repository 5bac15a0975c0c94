import type { Runtime } from './getRuntime';
import { refreshDerivedState } from './refreshDerivedState';

/** Prompts if the system allows it, then rebuilds the schedule. Only a user's tap may call this. */
export async function requestNotificationPermission(runtime: Runtime): Promise<void> {
  const { reminderScheduler } = runtime.services;
  try {
    if ((await reminderScheduler.permissionState()) === 'requestable') {
      await reminderScheduler.requestPermission();
    }
    await refreshDerivedState(runtime);
  } catch {
    runtime.session.reminders.setState({ hasFailed: true });
  }
}
