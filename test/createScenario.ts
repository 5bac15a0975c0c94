import type { Location } from '../src/domain/location/types';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { sampleLocations } from './fakes/sampleLocations';
import { seedRecords, type RecordSeeds } from './fakes/seedRecords';

export interface Scenario extends RecordSeeds {
  /** An ISO instant. The default is Monday 11 January 2027, between Dhuhr and Asr in Manchester. */
  now?: string;
  /** The device's zone. The default is that of the current location. */
  timeZone?: string;
  /** The default is Manchester, as a chosen city. */
  currentLocation?: Location | null;
  /** Nothing is stored, so first launch is shown. */
  isFreshInstall?: boolean;
  /** Opens a screen at launch, as a pressed notification does: `DuaDetail?duaId=on-waking`. */
  link?: string;
  /** Adjusts the fakes before launch. */
  arrange?(services: FakeServices): void;
}

/** The fakes of a phone on which first launch is complete. */
export function createScenario({
  now = '2027-01-11T13:24:00Z',
  currentLocation = sampleLocations.manchester,
  timeZone = currentLocation?.tz ?? 'Europe/London',
  isFreshInstall = false,
  link,
  arrange,
  settings,
  ...records
}: Scenario = {}) {
  const services = createFakeServices(Date.parse(now), timeZone);
  if (!isFreshInstall) {
    seedRecords(services.storage.items, {
      ...records,
      currentLocation,
      settings: { onboarded: true, ...settings },
    });
  }
  services.reminderScheduler.launchLink = link ?? null;
  arrange?.(services);
  return services;
}

/** The `data` of a stored record, or undefined if its key is absent. */
export function readStoredRecord(services: FakeServices, key: string) {
  return JSON.parse(services.storage.items.get(key) ?? '{}').data;
}
