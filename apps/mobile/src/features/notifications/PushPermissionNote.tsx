import { usePushPermission, useRequestPushPermission } from './pushRegistration';
import { Banner } from '../../components/ui/Banner';
import { useHandOffs } from '../../services/device/handOffs';

/** Says that pushes cannot reach this device, and offers the fix. Draws nothing when they can. */
export function PushPermissionNote() {
  const { openSettings } = useHandOffs();
  const permission = usePushPermission();
  const requestPushPermission = useRequestPushPermission();

  if (permission === 'denied') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off-outline"
        message="Notifications are off on this phone. Your alerts still appear under the bell."
        action={{ label: 'Settings', onPress: openSettings }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        icon="notifications-outline"
        message="Get alerts as they happen."
        action={{ label: 'Turn on', onPress: requestPushPermission }}
      />
    );
  }
  return null;
}
