import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ensurePermission } from './permissions';
import { reportError } from '../../crashReports';
import type { PushEvent, PushGateway } from '../push';

/** The server names this channel in every Android push. */
const ANDROID_CHANNEL_ID = 'alerts';

/** While the app is open it shows its own toast, so the system only adds the push to its list. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function createPushEvent(
  type: PushEvent['type'],
  notification: Notifications.Notification,
): PushEvent {
  const { title, body, data } = notification.request.content;
  return { type, title: title ?? '', body: body ?? '', data };
}

export const expoPush: PushGateway = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name: 'Alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const isGranted = await ensurePermission(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    );
    if (!isGranted) return null;
    try {
      return (await Notifications.getDevicePushTokenAsync()).data;
    } catch (error) {
      // The build has no APNs entitlement or FCM configuration, or the device cannot reach them.
      reportError(error);
      return null;
    }
  },

  onReceive(handler) {
    let lastTappedId: string | undefined;
    const handleTap = ({ notification }: Notifications.NotificationResponse) => {
      // A tap that launches the app can arrive both as the last response and through the listener.
      if (notification.request.identifier === lastTappedId) return;
      lastTappedId = notification.request.identifier;
      Notifications.clearLastNotificationResponse();
      handler(createPushEvent('tapped', notification));
    };

    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
    const subscriptions = [
      Notifications.addNotificationResponseReceivedListener(handleTap),
      Notifications.addNotificationReceivedListener((notification) =>
        handler(createPushEvent('received', notification)),
      ),
    ];
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleTap(launchResponse);

    return () => subscriptions.forEach((subscription) => subscription.remove());
  },

  async getPermission() {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
    // Android 13 reports `denied` before the first prompt, so `status` cannot tell the two apart.
    return !granted && canAskAgain ? 'undetermined' : 'denied';
  },
};
