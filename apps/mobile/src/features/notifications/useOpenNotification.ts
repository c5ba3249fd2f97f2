import { useMarkNotificationsRead } from './queries';
import { type NotificationLink, openNotificationTarget } from './targets';
import { useIsSignedIn } from '../../store/session';

/** Returns a function that opens a notification's screen and marks it as read. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const isSignedIn = useIsSignedIn();
  const markRead = useMarkNotificationsRead();
  return (link) => {
    openNotificationTarget(link);
    if (isSignedIn) markRead.mutate({ ids: [link.id] });
  };
}
