import type { Location } from '../domain/location/types';
import type { ProgramRun } from '../domain/programs/types';
import type { ScheduledReminder } from '../domain/reminders/types';
import type { Services } from '../services/Services';
import { createRecordStore, type RecordStore } from './createRecordStore';
import { currentLocationRecord, homeLocationRecord } from './records/locationRecords';
import { prayedMarkRecord, type PrayedMark } from './records/prayedMarkRecord';
import { programRunsRecord } from './records/programRunsRecord';
import { progressRecord, type Progress } from './records/progressRecord';
import { savedItemsRecord, type SavedItem } from './records/savedItemsRecord';
import { scheduledRemindersRecord } from './records/scheduledRemindersRecord';
import { settingsRecord, type Settings } from './records/settingsRecord';
import { weatherHistoryRecord, type WeatherHistory } from './records/weatherHistoryRecord';

/** The value of each stored record, by its storage key. */
export interface RecordValues {
  settings: Settings;
  currentLocation: Location | null;
  homeLocation: Location | null;
  savedItems: SavedItem[];
  progress: Progress[];
  programRuns: ProgramRun[];
  prayedMark: PrayedMark | null;
  scheduledReminders: ScheduledReminder[];
  weatherHistory: WeatherHistory;
}

export type RecordStores = { [Key in keyof RecordValues]: RecordStore<RecordValues[Key]> };

export function createRecordStores(services: Services): RecordStores {
  return {
    settings: createRecordStore(settingsRecord, services),
    currentLocation: createRecordStore(currentLocationRecord, services),
    homeLocation: createRecordStore(homeLocationRecord, services),
    savedItems: createRecordStore(savedItemsRecord, services),
    progress: createRecordStore(progressRecord, services),
    programRuns: createRecordStore(programRunsRecord, services),
    prayedMark: createRecordStore(prayedMarkRecord, services),
    scheduledReminders: createRecordStore(scheduledRemindersRecord, services),
    weatherHistory: createRecordStore(weatherHistoryRecord, services),
  };
}
