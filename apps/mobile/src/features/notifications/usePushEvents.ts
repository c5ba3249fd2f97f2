import { useEffect, useEffectEvent } from 'react';

import { parsePushData } from './targets';
import { useOpenNotification } from './useOpenNotification';
import { useToast } from '../../components/ui/Toast';
import { navigationRef } from '../../navigation/navigationRef';
import { useDeviceServices } from '../../services/device/DeviceServices';
import type { PushEvent } from '../../services/device/push';

/** Calls `callback` now, or once the navigator has mounted after a cold start. */
function runWhenNavigationIsReady(callback: () => void): void {
  if (navigationRef.isReady()) return callback();
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    callback();
  });
}

/** Opens a tapped push, and shows one that arrives while the app is open as a toast. */
export function usePushEvents(): void {
  const { push } = useDeviceServices();
  const showToast = useToast();
  const openNotification = useOpenNotification();

  const handlePushEvent = useEffectEvent(({ type, title, body, data }: PushEvent) => {
    const link = parsePushData(data);
    if (!link) return;
    const openLink = () => openNotification(link);
    if (type === 'tapped') runWhenNavigationIsReady(openLink);
    else
      showToast({
        title,
        message: body,
        tone: 'notification',
        action: { label: 'View', onPress: openLink },
      });
  });

  useEffect(() => push.onReceive((event) => handlePushEvent(event)), [push]);
}
