import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Instant, TimeZone } from '../domain/time/types';
import type { WeatherMoment } from '../domain/weather/types';
import type { NotificationContent } from '../services/ReminderScheduler';
import type { Services } from '../services/Services';
import type { PermissionState } from '../services/types';
import type { RecordFault } from './createRecordStore';

export interface DeviceState {
  /** Advances once a minute, and only in the foreground. */
  now: Instant;
  timeZone: TimeZone;
  uses24HourClock: boolean;
}

/** The outcome of the latest attempt to get a GPS fix. */
export type LocationStatus = 'idle' | 'locating' | 'denied' | 'blocked' | 'failed';

export interface ReminderStatus {
  /** Null until it has been read. */
  permission: PermissionState | null;
  isExact: boolean;
  hasFailed: boolean;
}

export interface TasbeehState {
  /** Null until a choice is made; `free` is the count without a dhikr. */
  selectionId: string | null;
  count: number;
}

/** State that lives in memory only. */
export interface SessionStores {
  device: StoreApi<DeviceState>;
  location: StoreApi<{ status: LocationStatus }>;
  reminders: StoreApi<ReminderStatus>;
  banners: StoreApi<{ queue: NotificationContent[] }>;
  storageNotice: StoreApi<{ fault: RecordFault | null }>;
  weather: StoreApi<{ moment: WeatherMoment | null }>;
  tasbeeh: StoreApi<TasbeehState>;
}

export function readDeviceState({ clock, device }: Services): DeviceState {
  return {
    now: clock.now(),
    timeZone: device.getTimeZone(),
    uses24HourClock: device.uses24HourClock(),
  };
}

export function createSessionStores(services: Services): SessionStores {
  return {
    device: createStore(() => readDeviceState(services)),
    location: createStore<{ status: LocationStatus }>(() => ({ status: 'idle' })),
    reminders: createStore<ReminderStatus>(() => ({
      permission: null,
      isExact: true,
      hasFailed: false,
    })),
    banners: createStore<{ queue: NotificationContent[] }>(() => ({ queue: [] })),
    storageNotice: createStore<{ fault: RecordFault | null }>(() => ({ fault: null })),
    weather: createStore<{ moment: WeatherMoment | null }>(() => ({ moment: null })),
    tasbeeh: createStore<TasbeehState>(() => ({ selectionId: null, count: 0 })),
  };
}
