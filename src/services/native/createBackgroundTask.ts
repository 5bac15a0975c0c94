import BackgroundFetch, { type BackgroundFetchConfig } from 'react-native-background-fetch';
import type { BackgroundTask } from '../BackgroundTask';
import { handleFetchEvent } from './handleFetchEvent';

const CONFIG: BackgroundFetchConfig = {
  /** Minutes. */
  minimumFetchInterval: 60,
  // Android: after termination or a reboot, run the headless task that index.js registers.
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

/** On iOS, `start` rejects while Background App Refresh is turned off. */
export function createBackgroundTask(): BackgroundTask {
  return {
    async start(task) {
      await BackgroundFetch.configure(
        CONFIG,
        taskId => handleFetchEvent({ taskId, timeout: false }, task),
        taskId => BackgroundFetch.finish(taskId),
      );
    },
    async stop() {
      await BackgroundFetch.stop();
    },
  };
}
