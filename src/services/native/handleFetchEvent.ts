import BackgroundFetch, { type HeadlessEvent } from 'react-native-background-fetch';

/** Runs `task` unless the event is a timeout. The system throttles an app that omits `finish`. */
export async function handleFetchEvent(
  { taskId, timeout }: HeadlessEvent,
  task: () => Promise<void>,
): Promise<void> {
  try {
    if (!timeout) {
      await task();
    }
  } finally {
    BackgroundFetch.finish(taskId);
  }
}
