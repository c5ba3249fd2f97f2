import { useNavigation } from '@react-navigation/native';

import { useUnreadNotificationCount } from './queries';
import { IconButton } from '../../components/ui/IconButton';

/** The header's bell, with the unread count. */
export function NotificationsButton() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
