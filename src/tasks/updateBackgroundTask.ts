import { hasEnabledReminder } from '../domain/reminders/hasEnabledReminder';
import { getActiveLocation } from './getActiveLocation';
import type { Runtime } from './getRuntime';
import { getBackgroundWeatherLocation } from './notifyHomeWeather';
import { runBackgroundRefresh } from './runBackgroundRefresh';

/** Keeps the background task registered only while it can notify and has something to do. */
export async function updateBackgroundTask(runtime: Runtime): Promise<void> {
  const { services, records, session } = runtime;
  const { permission } = session.reminders.getState();
  if (permission === null) {
    return;
  }
  const hasReminders =
    hasEnabledReminder(records.settings.getValue().reminders) &&
    getActiveLocation(runtime) !== null;
  const hasWeather = getBackgroundWeatherLocation(runtime) !== null;
  if (permission === 'granted' && (hasReminders || hasWeather)) {
    await services.backgroundTask.start(() => runBackgroundRefresh(runtime));
  } else {
    await services.backgroundTask.stop();
  }
}
