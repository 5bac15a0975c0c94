import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import type { PermissionState } from '../../types';
import { createPermission, type Permission } from '../createPermission';

/** The first Android API level with a notification prompt. */
const ANDROID_13 = 33;

function toPermissionState({ authorizationStatus }: NotificationSettings): PermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'requestable';
  }
  return authorizationStatus === AuthorizationStatus.DENIED ? 'blocked' : 'granted';
}

export function createNotificationPermission(): Permission {
  // Notifee reports DENIED there even before the first request, which would read as `blocked`.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
    return createPermission(
      async () => [(await checkNotifications()).status],
      async () => [(await requestNotifications()).status],
    );
  }
  return {
    getState: async () => toPermissionState(await notifee.getNotificationSettings()),
    request: async () =>
      toPermissionState(
        await notifee.requestPermission({ alert: true, sound: true, badge: false, carPlay: false }),
      ),
  };
}
