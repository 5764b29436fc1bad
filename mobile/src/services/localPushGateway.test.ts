import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';

import { buildInboxEntry } from '../testing/reportBuilders';
import { seedStores } from '../testing/stores';
import { stubApi } from '../testing/stubApi';
import { localPushGateway, PUSH_TASK_NAME } from './localPushGateway';

jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn().mockResolvedValue({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const entry = buildInboxEntry();

/** Delivers `entry`, and returns what the OS reports when the user taps it. */
async function deliverAndGetResponse(): Promise<Notifications.NotificationResponse> {
  await localPushGateway.deliver('manager-1', { entry, title: 'Title', body: 'Body' });
  const request = notifications.scheduleNotificationAsync.mock.lastCall![0];
  return { notification: { request } } as Notifications.NotificationResponse;
}

it.each([
  ['granted', { granted: true, canAskAgain: true }],
  ['undetermined', { granted: false, canAskAgain: true }],
  ['denied', { granted: false, canAskAgain: false }],
])('reads the permission as %s', async (expectedPermission, status) => {
  notifications.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await localPushGateway.getPermission()).toBe(expectedPermission);
});

it('creates the Android channel before asking for permission', async () => {
  await localPushGateway.requestPermission();

  const [channelOrder] = notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [dialogOrder] = notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelOrder).toBeLessThan(dialogOrder!);
});

it('registers the token with the server and the task with the OS', async () => {
  seedStores();
  const requests = stubApi({ 'PUT /me/push-tokens/token-1': null });

  await localPushGateway.register('token-1');

  expect(requests).toHaveLength(1);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(PUSH_TASK_NAME, {
    minimumInterval: 15,
  });
});

it('raises a local notification under the id of the entry', async () => {
  const { notification } = await deliverAndGetResponse();

  expect(notification.request).toMatchObject({
    identifier: 'entry-1',
    content: { title: 'Title', body: 'Body' },
  });
});

it('reports the entry of a tapped notification', async () => {
  const onOpen = jest.fn();
  localPushGateway.subscribeToOpen(onOpen);
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;

  listener(await deliverAndGetResponse());

  expect(onOpen.mock.calls).toEqual([['manager-1', entry]]);
});

it('reports and then clears the notification that started the app', async () => {
  const onOpen = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(await deliverAndGetResponse());

  localPushGateway.subscribeToOpen(onOpen);

  expect(onOpen.mock.calls).toEqual([['manager-1', entry]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
