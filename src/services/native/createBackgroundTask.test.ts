import BackgroundFetch from 'react-native-background-fetch';
import { createBackgroundTask } from './createBackgroundTask';
import { handleFetchEvent } from './handleFetchEvent';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(),
}));

async function startTask(task) {
  await createBackgroundTask().start(task);
  const [config, emitFetch, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { config, emitFetch, emitTimeout };
}

beforeEach(() => jest.clearAllMocks());

test('keeps running on Android after termination and reboot', async () => {
  const { config } = await startTask(jest.fn());
  expect(config).toMatchObject({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true });
});

test('finishes only after the task completes', async () => {
  const steps = [];
  BackgroundFetch.finish.mockImplementationOnce(taskId => steps.push(`finish ${taskId}`));
  const { emitFetch } = await startTask(() => Promise.resolve().then(() => steps.push('task')));
  await emitFetch('fetch');
  expect(steps).toEqual(['task', 'finish fetch']);
});

test('finishes when the task fails', async () => {
  const { emitFetch } = await startTask(() => Promise.reject(new Error('Task failed')));
  await expect(emitFetch('fetch')).rejects.toThrow('Task failed');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('finishes on a timeout', async () => {
  const { emitTimeout } = await startTask(jest.fn());
  emitTimeout('fetch');
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a headless timeout event finishes without running the task', async () => {
  const task = jest.fn();
  await handleFetchEvent({ taskId: 'fetch', timeout: true }, task);
  expect(task).not.toHaveBeenCalled();
  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('stop cancels the periodic fetch', async () => {
  await createBackgroundTask().stop();
  expect(BackgroundFetch.stop).toHaveBeenCalledWith();
});
