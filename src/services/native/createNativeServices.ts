import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAbsentWeatherSource } from '../createAbsentWeatherSource';
import { createCityGeocoder } from '../createCityGeocoder';
import { createSystemClock } from '../createSystemClock';
import type { Services } from '../Services';
import { createAppLifecycle } from './createAppLifecycle';
import { createBackgroundTask } from './createBackgroundTask';
import { createDevice } from './createDevice';
import { createHaptics } from './createHaptics';
import { createScreenWakeLock } from './createScreenWakeLock';
import { createSharer } from './createSharer';
import { createHeadingSource } from './heading/createHeadingSource';
import { createLocationSource } from './location/createLocationSource';
import { createReminderScheduler } from './reminders/createReminderScheduler';
import { DirectionView } from './views/DirectionView';
import { Gradient } from './views/Gradient';
import { TimePicker } from './views/TimePicker';

/** Changing this name orphans every installed user's data. */
const DATABASE_NAME = 'aseel';

/** Call once, outside React: the reminder scheduler registers Notifee's event handlers. */
export function createNativeServices(): Services {
  return {
    backgroundTask: createBackgroundTask(),
    clock: createSystemClock(),
    device: createDevice(),
    geocoder: createCityGeocoder(),
    haptics: createHaptics(),
    headingSource: createHeadingSource(),
    lifecycle: createAppLifecycle(),
    locationSource: createLocationSource(),
    reminderScheduler: createReminderScheduler(),
    screenWakeLock: createScreenWakeLock(),
    sharer: createSharer(),
    storage: createAsyncStorage(DATABASE_NAME),
    views: { DirectionView, Gradient, TimePicker },
    weatherSource: createAbsentWeatherSource(),
  };
}
