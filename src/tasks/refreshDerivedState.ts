import type { Runtime } from './getRuntime';
import { deleteExpiredPrayedMark } from './prayedMarks';
import { refreshWeatherMoment } from './refreshWeatherMoment';
import { rescheduleReminders } from './rescheduleReminders';
import { updateBackgroundTask } from './updateBackgroundTask';

/** Updates everything that derives from the settings, the location, the date and permissions. */
export async function refreshDerivedState(runtime: Runtime): Promise<void> {
  deleteExpiredPrayedMark(runtime);
  // The background task is a best effort, so a refusal by the system is not reported.
  await Promise.allSettled([
    rescheduleReminders(runtime).then(() => updateBackgroundTask(runtime)),
    refreshWeatherMoment(runtime),
  ]);
}
