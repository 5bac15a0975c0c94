import type { Instant, TimeZone } from '../time/types';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { getLocalDate } from '../time/zone';
import type { ProgramRun } from './types';

/** Shorter than the usual interval from Maghrib to Isha, so that each prayer gets a new run. */
const AFTER_PRAYER_TIMEOUT_MS = 45 * MINUTE_MS;

/** These programs can span midnight, so their date changes at 06:00. */
const NIGHT_PROGRAM_IDS = ['evening', 'sleep'];
const NIGHT_DATE_OFFSET_MS = 6 * HOUR_MS;

/** True if `run` belongs to an earlier day, night or prayer than `now`. */
export function isRunExpired(run: ProgramRun, now: Instant, tz: TimeZone): boolean {
  if (run.programId === 'after-prayer') {
    return Math.abs(now - run.updatedAt) > AFTER_PRAYER_TIMEOUT_MS;
  }
  const offsetMs = NIGHT_PROGRAM_IDS.includes(run.programId) ? NIGHT_DATE_OFFSET_MS : 0;
  return getLocalDate(run.updatedAt - offsetMs, tz) !== getLocalDate(now - offsetMs, tz);
}
