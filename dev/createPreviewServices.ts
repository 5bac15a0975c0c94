import type { WeatherCondition } from '../src/domain/weather/types';
import { createSystemClock } from '../src/services/createSystemClock';
import type { Services } from '../src/services/Services';
import type { createFakePermission } from '../test/fakes/createFakePermission';
import { createFakeServices, type FakeServices } from '../test/fakes/createFakeServices';
import { createFakeStorage } from '../test/fakes/createFakeStorage';
import { sampleLocations } from '../test/fakes/sampleLocations';
import { seedRecords } from '../test/fakes/seedRecords';
import { browserViews } from './browserViews';
import { createBrowserSharer } from './createBrowserSharer';
import { parseRecordSeeds, readSampleLocation } from './parseRecordSeeds';
import { startHeadingSimulation } from './startHeadingSimulation';

// docs/preview.md lists the query parameters.

const LOCATION_DELAY_MS = 8000;

const localStorageBackend = {
  get: (key: string): string | undefined => localStorage.getItem(key) ?? undefined,
  set: (key: string, value: string): void => localStorage.setItem(key, value),
  clear: (): void => localStorage.clear(),
};

/** `denied` refuses each prompt; `blocked` and `granted` hold from the start. */
function setPermission(
  permission: ReturnType<typeof createFakePermission>,
  mode: string | null,
): void {
  if (mode === 'denied') {
    permission.answer = 'requestable';
  } else if (mode === 'blocked' || mode === 'granted') {
    permission.state = mode;
  }
}

function configureLocation({ locationSource, device }: FakeServices, query: URLSearchParams): void {
  const mode = query.get('location');
  const isPermitted = mode === 'fixed' || mode === 'delayed' || mode === 'failing';
  const hasGpsLocation = localStorage.getItem('currentLocation')?.includes('"source":"gps"');
  setPermission(
    locationSource.permission,
    isPermitted || (!mode && hasGpsLocation) ? 'granted' : mode,
  );
  const locationInZone = Object.values(sampleLocations).find(({ tz }) => tz === device.timeZone);
  const position =
    readSampleLocation(query.get('gps')) ?? locationInZone ?? sampleLocations.manchester;
  locationSource.position = mode === 'failing' ? null : position;
  locationSource.delayMs = mode === 'delayed' ? LOCATION_DELAY_MS : 0;
}

function configureScheduler({ reminderScheduler }: FakeServices, query: URLSearchParams): void {
  const areRemindersStored = localStorage.getItem('scheduledReminders')?.includes('fireAt');
  setPermission(
    reminderScheduler.permission,
    query.get('notifications') ?? (areRemindersStored ? 'granted' : null),
  );
  reminderScheduler.isExact = query.get('scheduler') !== 'inexact';
  reminderScheduler.isFailing = query.get('scheduler') === 'failing';
  reminderScheduler.launchLink = query.get('screen');
}

function configureDevice({ device }: FakeServices, query: URLSearchParams): void {
  device.is24Hour = query.get('clock') !== '12';
  device.languageCodes = [query.get('language') ?? 'en'];
  device.countryCode = query.get('country') ?? device.countryCode;
}

/** The test fakes, driven by the page's query string and backed by the browser. */
export function createPreviewServices(query: URLSearchParams): Services {
  const startNow = query.has('now') ? Date.parse(query.get('now') ?? '') : Date.now();
  const timeZone = query.get('tz') ?? readSampleLocation(query.get('city'))?.tz ?? 'Europe/London';
  const fakes = createFakeServices(startNow, timeZone);

  const clockOffsetMs = startNow - Date.now();
  createSystemClock().subscribeToTicks(() => fakes.clock.setNow(Date.now() + clockOffsetMs));
  document.addEventListener('visibilitychange', () => {
    fakes.clock.setNow(Date.now() + clockOffsetMs);
    fakes.lifecycle.setInForeground(!document.hidden);
  });

  if (query.has('reset')) {
    localStorage.clear();
  }
  seedRecords(localStorageBackend, parseRecordSeeds(query, startNow));
  const storage = createFakeStorage(localStorageBackend);
  storage.isWriteFailing = query.get('storage') === 'unwritable';
  storage.unreadableKeys = query.get('storage') === 'unreadable' ? ['savedItems'] : [];

  configureDevice(fakes, query);
  configureLocation(fakes, query);
  configureScheduler(fakes, query);
  fakes.weatherSource.condition = query.get('weather') as WeatherCondition | null;
  fakes.sharer.isFailing = query.get('share') === 'failing';
  startHeadingSimulation(fakes.headingSource, query);

  return {
    ...fakes,
    storage,
    sharer: fakes.sharer.isFailing ? fakes.sharer : createBrowserSharer(),
    views: browserViews,
  };
}
