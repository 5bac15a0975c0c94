import type { AppLifecycle } from './AppLifecycle';
import type { BackgroundTask } from './BackgroundTask';
import type { Clock } from './Clock';
import type { Device } from './Device';
import type { Geocoder } from './Geocoder';
import type { Haptics } from './Haptics';
import type { HeadingSource } from './HeadingSource';
import type { KeyValueStorage } from './KeyValueStorage';
import type { LocationSource } from './LocationSource';
import type { PlatformViews } from './PlatformViews';
import type { ReminderScheduler } from './ReminderScheduler';
import type { ScreenWakeLock } from './ScreenWakeLock';
import type { Sharer } from './Sharer';
import type { WeatherSource } from './WeatherSource';

/** Everything that the app takes from the phone. */
export interface Services {
  backgroundTask: BackgroundTask;
  clock: Clock;
  device: Device;
  geocoder: Geocoder;
  haptics: Haptics;
  headingSource: HeadingSource;
  lifecycle: AppLifecycle;
  locationSource: LocationSource;
  reminderScheduler: ReminderScheduler;
  screenWakeLock: ScreenWakeLock;
  sharer: Sharer;
  storage: KeyValueStorage;
  views: PlatformViews;
  weatherSource: WeatherSource;
}
