import type { Instant } from '../time/types';
import { MINUTE_MS } from '../time/units';
import type { PrayerDay } from './types';

export interface NightDivisions {
  middle: Instant;
  /** The start of the last third. */
  lastThird: Instant;
}

/** Divides the night from Maghrib to the next Fajr, to the nearest minute. */
export function calculateNightDivisions({ times, nextFajr }: PrayerDay): NightDivisions {
  const nightMinutes = (nextFajr - times.maghrib) / MINUTE_MS;
  return {
    middle: times.maghrib + Math.round(nightMinutes / 2) * MINUTE_MS,
    lastThird: times.maghrib + Math.round((nightMinutes * 2) / 3) * MINUTE_MS,
  };
}
