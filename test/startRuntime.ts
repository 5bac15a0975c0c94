import { getRuntime } from '../src/tasks/getRuntime';
import { startMonitoring } from '../src/tasks/startMonitoring';
import { createScenario, type Scenario } from './createScenario';
import type { FakeServices } from './fakes/createFakeServices';

/** Runs the pending debounce and the promises that it starts. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(500);

/** Launches the app's tasks, without an interface, in a new process on `services`. */
export async function launchRuntime(services: FakeServices) {
  const runtime = getRuntime({ ...services });
  const stop = startMonitoring(runtime);
  await flushTasks();
  return { runtime, stop };
}

/** Launches a scenario in which notifications are allowed. */
export async function startRuntime({ arrange, ...scenario }: Scenario = {}) {
  jest.useFakeTimers();
  const services = createScenario(scenario);
  services.reminderScheduler.permission.state = 'granted';
  arrange?.(services);
  return {
    ...(await launchRuntime(services)),
    services,
    scheduler: services.reminderScheduler,
    async setNow(isoInstant: string) {
      services.clock.setNow(Date.parse(isoInstant));
      await flushTasks();
    },
    async reopenAfter(action?: () => unknown) {
      services.lifecycle.setInForeground(false);
      await action?.();
      services.lifecycle.setInForeground(true);
      await flushTasks();
    },
  };
}
