import { NotificationCard } from './NotificationCard';
import { PushPermissionNote } from './PushPermissionNote';
import { useMarkNotificationsRead, useNotifications, useUnreadNotificationCount } from './queries';
import { useOpenNotification } from './useOpenNotification';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { TextButton } from '../../components/ui/TextButton';
import { useErrorToast } from '../../components/ui/useErrorToast';
import { formatNumber } from '../../formatting/numbers';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';

export function NotificationsScreen() {
  const isSignedIn = useIsSignedIn();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const showError = useErrorToast();
  const markAllRead = () => markRead.mutate({}, { onError: showError });

  return (
    <Screen
      scroll={!isSignedIn}
      title="Notifications"
      subtitle={unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : undefined}
      actions={
        unreadCount > 0 && (
          <TextButton label="Mark all read" disabled={markRead.isPending} onPress={markAllRead} />
        )
      }
    >
      <SignInGate
        icon="notifications-outline"
        title="Hear about it first"
        message="Sign in to get new matches, price drops and enquiries here."
      >
        <NotificationList />
      </SignInGate>
    </Screen>
  );
}

function NotificationList() {
  const query = useNotifications();
  const openNotification = useOpenNotification();
  return (
    <PagedList
      query={query}
      subject="notifications"
      header={query.data?.pages[0]?.count ? <PushPermissionNote /> : null}
      renderItem={(notification) => (
        <NotificationCard
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
      empty={
        <StatusMessage
          icon="notifications-outline"
          title="No notifications yet"
          message="New matches, price drops, enquiries and dealer responses appear here."
          action={{ label: 'Set up an alert', onPress: () => openDrawerScreen('Alerts') }}
        />
      }
    />
  );
}
