import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  EventType,
} from '@notifee/react-native';
import { openSettings } from 'react-native-permissions';
import { mockAndroidPlatform } from '../../../../test/native/mockAndroidPlatform';
import { createReminderScheduler } from './createReminderScheduler';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const NOW = Date.UTC(2027, 0, 11, 12);
const REMINDER = {
  id: 'asr-2027-01-11',
  title: 'Asr',
  body: 'Asr is at 15:30',
  channel: { id: 'prayer', name: 'Prayer reminders' },
  link: 'today',
  fireAt: NOW + 3_600_000,
};
const PRESS_ACTION = { id: 'default' };

async function scheduleReminder(overrides = {}) {
  await createReminderScheduler().schedule({ ...REMINDER, ...overrides });
  const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

async function displayNotification() {
  await createReminderScheduler().display(REMINDER);
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(registerHandler, type, notification) {
  registerHandler.mock.lastCall[0]({ type, detail: { notification } });
}

async function subscribeToPresses() {
  const listener = jest.fn();
  const unsubscribe = createReminderScheduler().subscribeToPresses(listener);
  await jest.runAllTimersAsync();
  return { listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
});

describe('scheduling', () => {
  test('uses an exact alarm that fires in Doze when exact alarms are permitted', async () => {
    const { trigger } = await scheduleReminder();
    expect(trigger).toMatchObject({
      timestamp: REMINDER.fireAt,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('uses an inexact alarm when exact alarms are not permitted', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      android: { alarm: AndroidNotificationSetting.DISABLED },
    });
    const { trigger } = await scheduleReminder();
    expect(trigger.alarmManager).toEqual({ type: AlarmType.SET_AND_ALLOW_WHILE_IDLE });
  });

  test('postpones a reminder that fell due during the rebuild', async () => {
    const { trigger } = await scheduleReminder({ fireAt: NOW - 10 });
    expect(trigger.timestamp).toBe(NOW + 2000);
  });

  test('creates a high-importance channel with the default sound', async () => {
    await scheduleReminder();
    expect(notifee.createChannel).toHaveBeenCalledWith({
      ...REMINDER.channel,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
  });

  test('plays the default sound and is time sensitive on iOS', async () => {
    const { notification } = await scheduleReminder();
    expect(notification.ios).toMatchObject({
      sound: 'default',
      interruptionLevel: 'timeSensitive',
    });
  });

  test('opens the app on a press on Android', async () => {
    const { notification } = await scheduleReminder();
    expect(notification.android.pressAction).toEqual(PRESS_ACTION);
  });

  test('escapes text on Android, where it is HTML', async () => {
    mockAndroidPlatform();
    const { notification } = await scheduleReminder({ title: 'A & <B>', body: 'C\nD' });
    expect(notification).toMatchObject({ title: 'A &amp; &lt;B&gt;', body: 'C<br>D' });
  });

  test('leaves text unchanged on iOS', async () => {
    const { notification } = await scheduleReminder({ title: 'A & <B>' });
    expect(notification.title).toBe('A & <B>');
  });

  test('cancels pending reminders and keeps delivered notifications', async () => {
    await createReminderScheduler().cancelAll();
    expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith();
    expect(notifee.cancelAllNotifications).not.toHaveBeenCalled();
  });

  test.each([
    ['openNotificationSettings', 'notifications'],
    ['openExactAlarmSettings', 'alarms'],
  ])('%s opens the %s page of the system settings', async (method, page) => {
    await createReminderScheduler()[method]();
    expect(openSettings).toHaveBeenCalledWith(page);
  });
});

describe('in the foreground', () => {
  test('iOS does not present a scheduled reminder', async () => {
    const { notification } = await scheduleReminder();
    expect(notification.ios.foregroundPresentationOptions).toEqual({
      alert: false,
      badge: false,
      banner: false,
      list: false,
      sound: false,
    });
  });

  test('iOS presents an immediate notification', async () => {
    const notification = await displayNotification();
    expect(notification.ios.foregroundPresentationOptions).toMatchObject({
      banner: true,
      sound: true,
    });
  });

  test('Android dismisses a scheduled reminder on delivery', async () => {
    mockAndroidPlatform();
    const { notification } = await scheduleReminder();
    emitEvent(notifee.onForegroundEvent, EventType.DELIVERED, notification);
    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith(REMINDER.id);
  });

  test('Android keeps an immediate notification', async () => {
    mockAndroidPlatform();
    const notification = await displayNotification();
    emitEvent(notifee.onForegroundEvent, EventType.DELIVERED, notification);
    expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled();
  });
});

test('Android keeps a reminder that is delivered in the background', async () => {
  mockAndroidPlatform();
  const { notification } = await scheduleReminder();
  emitEvent(notifee.onBackgroundEvent, EventType.DELIVERED, notification);
  expect(notifee.cancelDisplayedNotification).not.toHaveBeenCalled();
});

describe('presses', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])('are reported from %s', async method => {
    const { notification } = await scheduleReminder();
    const { listener } = await subscribeToPresses();
    emitEvent(notifee[method], EventType.PRESS, notification);
    expect(listener.mock.calls).toEqual([['today']]);
  });

  test('include the press that launched the app before the subscription', async () => {
    const { notification } = await scheduleReminder();
    notifee.getInitialNotification.mockResolvedValueOnce({
      notification,
      pressAction: PRESS_ACTION,
    });
    const scheduler = createReminderScheduler();
    await jest.runAllTimersAsync();
    const listener = jest.fn();
    scheduler.subscribeToPresses(listener);
    scheduler.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([['today']]);
  });

  test('are reported once when a cold start yields an event and an initial notification', async () => {
    const { notification } = await scheduleReminder();
    notifee.getInitialNotification.mockResolvedValueOnce({
      notification,
      pressAction: PRESS_ACTION,
    });
    const { listener } = await subscribeToPresses();
    emitEvent(notifee.onBackgroundEvent, EventType.PRESS, notification);
    expect(listener.mock.calls).toEqual([['today']]);
  });

  test('exclude a launch intent that Android replays', async () => {
    const { notification } = await scheduleReminder();
    notifee.getInitialNotification.mockResolvedValueOnce({ notification });
    const { listener } = await subscribeToPresses();
    expect(listener).not.toHaveBeenCalled();
  });

  test('are reported for each delivery of a reused id', async () => {
    const firstNotification = await displayNotification();
    jest.advanceTimersByTime(5000);
    const secondNotification = await displayNotification();
    const { listener } = await subscribeToPresses();
    emitEvent(notifee.onForegroundEvent, EventType.PRESS, firstNotification);
    emitEvent(notifee.onForegroundEvent, EventType.PRESS, secondNotification);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('stop after unsubscribing', async () => {
    const { notification } = await scheduleReminder();
    const { listener, unsubscribe } = await subscribeToPresses();
    unsubscribe();
    emitEvent(notifee.onForegroundEvent, EventType.PRESS, notification);
    expect(listener).not.toHaveBeenCalled();
  });
});
