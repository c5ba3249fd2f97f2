import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoPush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const content = {
  title: 'New match',
  body: '2019 Kenworth T909',
  data: { target_id: 'listing-1' },
};
const notification = {
  request: { identifier: 'push-1', content },
} as unknown as Notifications.Notification;
const tapResponse = { notification, actionIdentifier: 'default' };
const removeSubscription = jest.fn();

function createPermission(status: string, canAskAgain = status === 'undetermined') {
  const permission = { status, canAskAgain, granted: status === 'granted' };
  return permission as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  notifications.getPermissionsAsync.mockResolvedValue(createPermission('undetermined'));
  notifications.requestPermissionsAsync.mockResolvedValue(createPermission('granted'));
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.addNotificationReceivedListener.mockReturnValue({ remove: removeSubscription });
  notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
});

describe('register', () => {
  it('resolves to the device token', async () => {
    await expect(expoPush.register()).resolves.toBe('device-token');
  });

  it('does not request a permission that is already granted', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(createPermission('granted'));

    await expoPush.register();

    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('resolves to null when permission is refused', async () => {
    notifications.requestPermissionsAsync.mockResolvedValue(createPermission('denied'));

    await expect(expoPush.register()).resolves.toBeNull();
  });

  it('resolves to null in a build without push credentials', async () => {
    notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('no aps-environment'));

    await expect(expoPush.register()).resolves.toBeNull();
  });

  it('creates the Android channel that the server names', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await expoPush.register();
    platform.restore();

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'alerts',
      expect.anything(),
    );
  });
});

describe('getPermission', () => {
  it.each(['granted', 'denied', 'undetermined'])('reports %s without prompting', async (status) => {
    notifications.getPermissionsAsync.mockResolvedValue(createPermission(status));

    await expect(expoPush.getPermission()).resolves.toBe(status);
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports undetermined before Android’s first prompt', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(createPermission('denied', true));

    await expect(expoPush.getPermission()).resolves.toBe('undetermined');
  });
});

describe('onReceive', () => {
  const handler = jest.fn();
  const emitTap = () =>
    notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](tapResponse);

  it('reports a push that arrives while the app is open', () => {
    expoPush.onReceive(handler);

    notifications.addNotificationReceivedListener.mock.lastCall?.[0](notification);

    expect(handler.mock.calls).toEqual([[{ type: 'received', ...content }]]);
  });

  it('reports a tap while the app is in the background', () => {
    expoPush.onReceive(handler);

    emitTap();

    expect(handler.mock.calls).toEqual([[{ type: 'tapped', ...content }]]);
  });

  it('reports the tap that launched the app, and clears it', () => {
    notifications.getLastNotificationResponse.mockReturnValue(tapResponse);

    expoPush.onReceive(handler);

    expect(handler.mock.calls).toEqual([[{ type: 'tapped', ...content }]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a launch tap once when the listener repeats it', () => {
    notifications.getLastNotificationResponse.mockReturnValue(tapResponse);
    expoPush.onReceive(handler);

    emitTap();

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('removes both listeners on unsubscribe', () => {
    expoPush.onReceive(handler)();

    expect(removeSubscription).toHaveBeenCalledTimes(2);
  });
});
