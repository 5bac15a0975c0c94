import notifee, { EventType, type Event, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

/** Android has no option to suppress a foreground notification, so it is dismissed on delivery. */
function dismissScheduledReminder(notification: Notification | undefined): void {
  if (
    Platform.OS === 'android' &&
    notification?.id &&
    notification.data?.delivery === 'scheduled'
  ) {
    notifee.cancelDisplayedNotification(notification.id);
  }
}

/** A press that launches the app can reach `onPress` twice: as an event and as the initial one. */
export function registerEventHandlers(
  onPress: (notification: Notification | undefined) => void,
): void {
  function reportPress({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      onPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(async event => reportPress(event));
  notifee.onForegroundEvent(event => {
    reportPress(event);
    if (event.type === EventType.DELIVERED) {
      dismissScheduledReminder(event.detail.notification);
    }
  });
  notifee.getInitialNotification().then(initial => {
    // Android replays an old launch intent when the app is reopened from Recents. Notifee returns
    // that one without a `pressAction`.
    if (initial?.pressAction) {
      onPress(initial.notification);
    }
  });
}
