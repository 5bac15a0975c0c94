import { createCityGeocoder } from '../../src/services/createCityGeocoder';
import type { HapticKind } from '../../src/services/Haptics';
import type { Services } from '../../src/services/Services';
import { createFakeClock } from './createFakeClock';
import { createFakeDevice } from './createFakeDevice';
import { createFakeHeadingSource } from './createFakeHeadingSource';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeLocationSource } from './createFakeLocationSource';
import { createFakeReminderScheduler } from './createFakeReminderScheduler';
import { createFakeSharer } from './createFakeSharer';
import { createFakeStorage } from './createFakeStorage';
import { createFakeWeatherSource } from './createFakeWeatherSource';
import { fakeViews } from './fakeViews';
import { sampleLocations } from './sampleLocations';

/** Every service as a controllable fake, except the geocoder, which is offline and deterministic. */
export function createFakeServices(now: number, timeZone: string) {
  const clock = createFakeClock(now);
  const backgroundTask = {
    task: null as (() => Promise<void>) | null,
    async start(task: () => Promise<void>) {
      backgroundTask.task = task;
    },
    async stop() {
      backgroundTask.task = null;
    },
  };
  const haptics = {
    triggered: [] as HapticKind[],
    trigger(kind: HapticKind) {
      haptics.triggered.push(kind);
    },
  };
  const screenWakeLock = {
    isAwake: false,
    setKeepAwake(shouldKeepAwake: boolean) {
      screenWakeLock.isAwake = shouldKeepAwake;
    },
  };
  return {
    backgroundTask,
    clock,
    device: createFakeDevice(timeZone),
    geocoder: createCityGeocoder(),
    haptics,
    headingSource: createFakeHeadingSource(),
    lifecycle: createFakeLifecycle(),
    locationSource: createFakeLocationSource(sampleLocations.manchester),
    reminderScheduler: createFakeReminderScheduler(clock),
    screenWakeLock,
    sharer: createFakeSharer(),
    storage: createFakeStorage(new Map<string, string>()),
    views: fakeViews,
    weatherSource: createFakeWeatherSource(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
