import { HOUR_MS, MINUTE_MS } from '../domain/time/units';
import type { Runtime } from './getRuntime';
import { notifyHomeWeather } from './notifyHomeWeather';
import { deleteExpiredPrayedMark } from './prayedMarks';
import { rescheduleReminders } from './rescheduleReminders';
import { synchronizeRecords } from './synchronizeRecords';

/** A rebuild would cancel a reminder that is about to fire, or an inexact one that is late. */
function isDeliveryPending({ records, services }: Runtime): boolean {
  const now = services.clock.now();
  return records.scheduledReminders
    .getValue()
    .some(({ fireAt }) => fireAt > now - HOUR_MS && fireAt < now + MINUTE_MS);
}

/** The periodic background work. It has no interface to report to, so it never rejects. */
export async function runBackgroundRefresh(runtime: Runtime): Promise<void> {
  await synchronizeRecords(runtime);
  deleteExpiredPrayedMark(runtime);
  await Promise.allSettled([
    isDeliveryPending(runtime) ? undefined : rescheduleReminders(runtime),
    notifyHomeWeather(runtime),
  ]);
  await synchronizeRecords(runtime);
}
