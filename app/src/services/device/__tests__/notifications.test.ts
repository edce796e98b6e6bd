import * as Notifications from 'expo-notifications';

import { createNotifications } from '../notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const data = { requestId: 'request-1' };
const response = {
  notification: { request: { content: { data } } },
} as unknown as Notifications.NotificationResponse;

it('creates the Android channel when it requests permission', async () => {
  expect(await createNotifications().requestPermission()).toBe('granted');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalled();
});

it('shows a notification at once, under its id', async () => {
  await createNotifications().showNotification({ id: 'n1', title: 'Villa 7', body: 'New', data });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'n1',
    content: { title: 'Villa 7', body: 'New', data, sound: true },
    trigger: { channelId: 'default' },
  });
});

it('passes the data of a tapped notification to the listener', () => {
  const listener = jest.fn();
  createNotifications().addTapListener(listener);

  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall?.[0](response);

  expect(listener).toHaveBeenCalledWith(data);
});

it('returns and clears the tap that started the app', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);

  expect(createNotifications().consumeColdStartTap()).toEqual(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
