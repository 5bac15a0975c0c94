import { dequal } from 'dequal';
import type { ScheduledReminder } from '../domain/reminders/types';
import type { Runtime } from './getRuntime';
import { planNotifications } from './planNotifications';

/** The system rejects a time that has passed by the moment it is scheduled. */
const SCHEDULING_MARGIN_MS = 3000;

async function rebuildSchedule(runtime: Runtime): Promise<void> {
  const { services, records, session } = runtime;
  const { reminderScheduler, clock } = services;
  const permission = await reminderScheduler.permissionState();
  session.reminders.setState({ permission, isExact: await reminderScheduler.canScheduleExactly() });

  const plan =
    permission === 'granted' ? planNotifications(runtime, clock.now() + SCHEDULING_MARGIN_MS) : [];
  await reminderScheduler.cancelAll();
  const results = await Promise.allSettled(
    plan.map(({ notification }) => reminderScheduler.schedule(notification)),
  );
  const scheduled: ScheduledReminder[] = plan
    .filter((_, index) => results[index]?.status === 'fulfilled')
    .map(({ reminder }) => reminder);
  records.scheduledReminders.update(previous =>
    dequal(previous, scheduled) ? previous : scheduled,
  );
  session.reminders.setState({ hasFailed: scheduled.length < plan.length });
}

/**
 * Replaces all pending reminders. Rebuilds run one at a time, and a failure is reported in
 * `session.reminders`. While an input record is unread, the existing schedule is left alone.
 */
export function rescheduleReminders(runtime: Runtime): Promise<void> {
  const { settings, currentLocation, homeLocation } = runtime.records;
  runtime.reminderQueue = runtime.reminderQueue
    .then(async () => {
      if ([settings, currentLocation, homeLocation].every(record => record.getState().isLoaded)) {
        await rebuildSchedule(runtime);
      }
    })
    .catch(() => runtime.session.reminders.setState({ hasFailed: true }));
  return runtime.reminderQueue;
}
