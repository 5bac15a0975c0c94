import type { Instant } from '../time/types';
import { MINUTE_MS } from '../time/units';
import type { SolarDay } from './calculateSolarDay';
import { clamp } from './clamp';
import {
  type CalculationSettings,
  MAX_CORRECTION_MINUTES,
  type Prayer,
  type PrayerDay,
} from './types';

type Corrections = CalculationSettings['corrections'];

export interface AdjacentDays {
  previous: SolarDay;
  next: SolarDay;
}

function getCorrectionMs(corrections: Corrections, prayer: Prayer): number {
  const minutes = Math.round(corrections?.[prayer] || 0);
  return clamp(minutes, -MAX_CORRECTION_MINUTES, MAX_CORRECTION_MINUTES) * MINUTE_MS;
}

/** Fajr stays before sunrise, and leaves the previous Maghrib where it is. */
function correctFajr({ times }: SolarDay, previous: SolarDay, corrections: Corrections): Instant {
  return clamp(
    times.fajr + getCorrectionMs(corrections, 'fajr'),
    Math.min(times.fajr, previous.times.maghrib + MINUTE_MS),
    times.sunrise - MINUTE_MS,
  );
}

/**
 * A correction stops one minute short of the adjacent time and does not move it. The exception is
 * Isha, which is never later than the next corrected Fajr. `day.times` must already be in order.
 */
export function applyCorrections(
  day: SolarDay,
  { previous, next }: AdjacentDays,
  corrections: Corrections,
): Pick<PrayerDay, 'times' | 'nextFajr'> {
  const { times, sunset } = day;
  const nextFajr = correctFajr(next, day, corrections);
  const getCorrectedTime = (prayer: Prayer): Instant =>
    times[prayer] + getCorrectionMs(corrections, prayer);
  const getLatestTime = (prayer: Prayer, limit: Instant): Instant =>
    Math.min(Math.max(times[prayer], getCorrectedTime(prayer)), limit);

  const latestIsha = getLatestTime('isha', nextFajr);
  const latestMaghrib = getLatestTime('maghrib', latestIsha - MINUTE_MS);
  const latestAsr = getLatestTime('asr', Math.min(latestMaghrib, sunset) - MINUTE_MS);

  const dhuhr = clamp(getCorrectedTime('dhuhr'), times.sunrise + MINUTE_MS, latestAsr - MINUTE_MS);
  const asr = clamp(getCorrectedTime('asr'), dhuhr + MINUTE_MS, latestAsr);
  const maghrib = clamp(getCorrectedTime('maghrib'), asr + MINUTE_MS, latestMaghrib);
  const isha = clamp(getCorrectedTime('isha'), maghrib + MINUTE_MS, latestIsha);
  const fajr = correctFajr(day, previous, corrections);
  return { times: { fajr, sunrise: times.sunrise, dhuhr, asr, maghrib, isha }, nextFajr };
}
