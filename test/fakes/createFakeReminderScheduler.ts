import type { Clock } from '../../src/services/Clock';
import type {
  NotificationContent,
  ReminderNotification,
} from '../../src/services/ReminderScheduler';
import { createEmitter } from './createEmitter';
import { createFakePermission } from './createFakePermission';

export function createFakeReminderScheduler(clock: Clock) {
  const permission = createFakePermission('requestable');
  const presses = createEmitter<string>();
  const scheduler = {
    permission,
    /** A list rather than a map by id, so that a duplicate is visible to tests. */
    pending: [] as ReminderNotification[],
    displayed: [] as NotificationContent[],
    openedSettings: [] as ('notifications' | 'exactAlarms')[],
    isExact: true,
    isFailing: false,
    /** The link of the notification that launched the app. */
    launchLink: null as string | null,
    pressNotification: presses.emit,
    permissionState: permission.getState,
    requestPermission: permission.request,
    canScheduleExactly: async () => scheduler.isExact,
    async schedule(reminder: ReminderNotification) {
      if (scheduler.isFailing || reminder.fireAt <= clock.now()) {
        throw new Error(`Scheduling id=${reminder.id} failed`);
      }
      scheduler.pending.push(reminder);
    },
    async cancelAll() {
      scheduler.pending = [];
    },
    async display(notification: NotificationContent) {
      if (scheduler.isFailing) {
        throw new Error(`Displaying id=${notification.id} failed`);
      }
      scheduler.displayed.push(notification);
    },
    async openNotificationSettings() {
      scheduler.openedSettings.push('notifications');
    },
    async openExactAlarmSettings() {
      scheduler.openedSettings.push('exactAlarms');
    },
    subscribeToPresses(listener: (link: string) => void) {
      if (scheduler.launchLink !== null) {
        listener(scheduler.launchLink);
        scheduler.launchLink = null;
      }
      return presses.subscribe(listener);
    },
  };
  return scheduler;
}
