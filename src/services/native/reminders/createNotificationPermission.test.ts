import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { mockAndroidPlatform } from '../../../../test/native/mockAndroidPlatform';
import { createNotificationPermission } from './createNotificationPermission';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

function mockAuthorizationStatus(statusName) {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[statusName],
  });
}

test.each([
  ['NOT_DETERMINED', 'requestable'],
  ['DENIED', 'blocked'],
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
])('iOS status %s is %s', async (statusName, expectedState) => {
  mockAuthorizationStatus(statusName);
  expect(await createNotificationPermission().getState()).toBe(expectedState);
});

test('an iOS request asks for alerts and sound only', async () => {
  await createNotificationPermission().request();
  expect(notifee.requestPermission).toHaveBeenCalledWith({
    alert: true,
    sound: true,
    badge: false,
    carPlay: false,
  });
});

test('Android 13 is requestable before the first request, although Notifee reports DENIED', async () => {
  mockAndroidPlatform(33);
  mockAuthorizationStatus('DENIED');
  checkNotifications.mockResolvedValueOnce({ status: 'denied' });
  expect(await createNotificationPermission().getState()).toBe('requestable');
});

test('Android 13 is blocked after a permanent refusal', async () => {
  mockAndroidPlatform(33);
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });
  expect(await createNotificationPermission().request()).toBe('blocked');
});

test('Android 12 has no prompt, so disabled notifications are blocked', async () => {
  mockAndroidPlatform(32);
  mockAuthorizationStatus('DENIED');
  expect(await createNotificationPermission().getState()).toBe('blocked');
});
