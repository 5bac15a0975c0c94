import type { Location } from '../domain/location/types';
import type { Runtime } from './getRuntime';

/** The location for prayer times, the Qibla and reminders. */
export function getActiveLocation({ records }: Runtime): Location | null {
  return records.currentLocation.getValue() ?? records.homeLocation.getValue();
}
