import type { ProgramId } from '../../content/types';
import { PRAYERS, type PrayerDay } from '../prayer/types';
import type { ClockTime, Instant } from '../time/types';
import { HOUR_MS, MINUTE_MS } from '../time/units';

const AFTER_PRAYER_DURATION_MS = 30 * MINUTE_MS;
const WAKING_DURATION_MS = 2 * HOUR_MS;

/** The program that fits `now` within the day's prayer times. */
export function suggestProgramByPrayerTimes(now: Instant, { times }: PrayerDay): ProgramId {
  if (
    PRAYERS.some(prayer => now >= times[prayer] && now < times[prayer] + AFTER_PRAYER_DURATION_MS)
  ) {
    return 'after-prayer';
  }
  if (now < times.fajr) {
    return now < times.fajr - WAKING_DURATION_MS ? 'sleep' : 'waking';
  }
  if (now < times.dhuhr) {
    return 'morning';
  }
  if (now < times.asr) {
    return 'after-prayer';
  }
  return now < times.isha ? 'evening' : 'sleep';
}

const CLOCK_PERIODS: { endsAt: ClockTime; programId: ProgramId }[] = [
  { endsAt: '04:00', programId: 'sleep' },
  { endsAt: '06:00', programId: 'waking' },
  { endsAt: '12:00', programId: 'morning' },
  { endsAt: '15:00', programId: 'after-prayer' },
  { endsAt: '21:00', programId: 'evening' },
];

/** The program that fits the hour when there are no prayer times. */
export function suggestProgramByClock(clockTime: ClockTime): ProgramId {
  return CLOCK_PERIODS.find(period => clockTime < period.endsAt)?.programId ?? 'sleep';
}
