import { mockAndroidPlatform } from '../../../test/native/mockAndroidPlatform';
import { createPermission } from './createPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

async function createRefusedPermission() {
  const check = jest.fn(async () => ['denied']);
  const permission = createPermission(check, async () => ['blocked']);
  await permission.request();
  return { check, permission };
}

test.each([
  [['granted', 'blocked'], 'granted'],
  [['denied', 'blocked'], 'requestable'],
  [['blocked'], 'blocked'],
  [['unavailable'], 'blocked'],
])('statuses %j give the state %s', async (statuses, expectedState) => {
  const permission = createPermission(async () => statuses, jest.fn());
  expect(await permission.getState()).toBe(expectedState);
});

test('Android stays blocked after a blocked request, although a check reports denied', async () => {
  mockAndroidPlatform();
  const { permission } = await createRefusedPermission();
  expect(await permission.getState()).toBe('blocked');
});

test('a grant in the system settings ends the blocked state on Android', async () => {
  mockAndroidPlatform();
  const { check, permission } = await createRefusedPermission();
  check.mockResolvedValueOnce(['granted']);
  expect([await permission.getState(), await permission.getState()]).toEqual([
    'granted',
    'requestable',
  ]);
});

test('iOS follows the check after a blocked request', async () => {
  const { permission } = await createRefusedPermission();
  expect(await permission.getState()).toBe('requestable');
});
