import type { Instant } from '../time/types';
import type { Prayer, PrayerDay } from './types';

export interface PrayerWindow {
  start: Instant;
  /** Equal to `start` for an Isha that coincides with the next Fajr. */
  end: Instant;
}

export function getPrayerWindow(
  { times, sunset, nextFajr }: PrayerDay,
  prayer: Prayer,
): PrayerWindow {
  const ends: Record<Prayer, Instant> = {
    fajr: times.sunrise,
    dhuhr: times.asr,
    // A Maghrib that is later than sunset does not extend Asr.
    asr: Math.min(times.maghrib, sunset),
    maghrib: times.isha,
    isha: nextFajr,
  };
  return { start: times[prayer], end: ends[prayer] };
}
