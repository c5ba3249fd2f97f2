import { usePushPermission, useRequestPushPermission } from './pushRegistration';
import { Banner } from '../../components/ui/Banner';
import { useDeviceServices } from '../../services/device/DeviceServices';

/** Says that pushes cannot reach this device, and offers the fix. Draws nothing when they can. */
export function PushPermissionNote() {
  const { push } = useDeviceServices();
  const permission = usePushPermission();
  const requestPushPermission = useRequestPushPermission();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        message="Notifications are off on this phone. Your alerts still appear under the bell."
        action={{ label: 'Settings', onPress: () => void push.openSettings() }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        message="Get alerts on this phone as they happen."
        action={{ label: 'Turn on', onPress: requestPushPermission }}
      />
    );
  }
  return null;
}
