import type { Instant } from '../domain/time/types';
import type { PermissionState, Unsubscribe } from './types';

export interface NotificationContent {
  id: string;
  title: string;
  body: string;
  /** The Android channel; `name` is its label in the system settings. */
  channel: { id: 'prayer' | 'adhkar' | 'weather'; name: string };
  /** Handed to the press listener. */
  link: string;
}

export interface ReminderNotification extends NotificationContent {
  fireAt: Instant;
}

export interface ReminderScheduler {
  /** The system does not present a scheduled reminder while the app is in the foreground. */
  schedule(reminder: ReminderNotification): Promise<void>;
  /** Cancels pending reminders and leaves delivered notifications. */
  cancelAll(): Promise<void>;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Presents a notification now, also in the foreground. */
  display(notification: NotificationContent): Promise<void>;
  /** False when the system may deliver reminders late. */
  canScheduleExactly(): Promise<boolean>;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  /** Reports each press once, including a press that launched the app before the subscription. */
  subscribeToPresses(listener: (link: string) => void): Unsubscribe;
}
