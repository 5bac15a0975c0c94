import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  TriggerType,
} from '@notifee/react-native';
import { openSettings } from 'react-native-permissions';
import type { NotificationContent, ReminderScheduler } from '../../ReminderScheduler';
import { createNotificationPermission } from './createNotificationPermission';
import { createPressQueue } from './createPressQueue';
import { registerEventHandlers } from './registerEventHandlers';
import { toNotifeeNotification } from './toNotifeeNotification';

/** Notifee throws for a past timestamp, so a reminder that falls due mid-rebuild is postponed. */
const MINIMUM_DELAY_MS = 2000;

async function canScheduleExactly(): Promise<boolean> {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** For an existing channel this only updates the name, which follows the app's language. */
async function createChannel(channel: NotificationContent['channel']): Promise<void> {
  await notifee.createChannel({
    ...channel,
    importance: channel.id === 'weather' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
    sound: 'default',
  });
}

export function createReminderScheduler(): ReminderScheduler {
  const permission = createNotificationPermission();
  const pressQueue = createPressQueue();
  registerEventHandlers(pressQueue.add);

  return {
    async schedule(reminder) {
      await createChannel(reminder.channel);
      // Without the permission, Notifee drops an exact alarm and reports no error.
      const alarmType = (await canScheduleExactly())
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
      await notifee.createTriggerNotification(
        toNotifeeNotification(reminder, 'scheduled', reminder.fireAt),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(reminder.fireAt, Date.now() + MINIMUM_DELAY_MS),
          alarmManager: { type: alarmType },
        },
      );
    },
    async display(notification) {
      await createChannel(notification.channel);
      await notifee.displayNotification(
        toNotifeeNotification(notification, 'immediate', Date.now()),
      );
    },
    cancelAll: () => notifee.cancelTriggerNotifications(),
    permissionState: permission.getState,
    requestPermission: permission.request,
    canScheduleExactly,
    openNotificationSettings: () => openSettings('notifications'),
    openExactAlarmSettings: () => openSettings('alarms'),
    subscribeToPresses: pressQueue.subscribe,
  };
}
