import type { Runtime } from './getRuntime';
import { requestNotificationPermission } from './requestNotificationPermission';
import { updateSettings } from './updateSettings';

/** Enabling it also requests the notification permission. A refusal keeps the setting. */
export function setBackgroundWeather(runtime: Runtime, isEnabled: boolean): void {
  updateSettings(runtime, { backgroundWeather: isEnabled });
  if (isEnabled) {
    requestNotificationPermission(runtime);
  }
}
