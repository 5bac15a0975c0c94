import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';
import type { Instant } from '../../../domain/time/types';
import type { NotificationContent } from '../../ReminderScheduler';

const ACCENT_COLOR = '#2E6F59';

/** Notifee parses the title and the body as HTML on Android, and as plain text on iOS. */
function encodeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

/** `scheduled` notifications are left to the in-app banner while the app is in the foreground. */
export function toNotifeeNotification(
  { id, title, body, channel, link }: NotificationContent,
  delivery: 'scheduled' | 'immediate',
  dueAt: Instant,
): Notification {
  const isPresentedInForeground = delivery === 'immediate';
  return {
    id,
    title: encodeText(title),
    body: encodeText(body),
    // An `id` can be reused; `deliveryKey` identifies one delivery.
    data: { link, delivery, deliveryKey: `${id}@${dueAt}` },
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      color: ACCENT_COLOR,
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
      // Android 7 has no channels and takes the sound from the notification.
      sound: 'default',
      // A reminder that is delivered late, as after a reboot, still shows when it was due.
      timestamp: dueAt,
      showTimestamp: true,
    },
    ios: {
      sound: 'default',
      interruptionLevel: channel.id === 'prayer' ? 'timeSensitive' : 'active',
      // Each option defaults to true, and `alert` alone restores the banner.
      foregroundPresentationOptions: {
        alert: isPresentedInForeground,
        banner: isPresentedInForeground,
        list: isPresentedInForeground,
        sound: isPresentedInForeground,
        badge: false,
      },
    },
  };
}
