import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { api } from '../../services/api/client';
import { pageNumberOptions } from '../../services/query/pagination';
import { useIsSignedIn } from '../../store/session';

const NOTIFICATIONS_KEY = ['notifications'] as const;
const LIVE_TOPIC = 'notifications';

export function useNotifications() {
  return useInfiniteQuery({
    ...pageNumberOptions,
    queryKey: [...NOTIFICATIONS_KEY, 'list'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/me/notifications', { query: { page: pageParam }, signal }),
    meta: { liveTopic: LIVE_TOPIC },
  });
}

export function useUnreadNotificationCount(): number {
  const isSignedIn = useIsSignedIn();
  const { data } = useQuery({
    queryKey: [...NOTIFICATIONS_KEY, 'unread-count'],
    queryFn: ({ signal }) => api.get('/me/notifications/unread-count', { signal }),
    enabled: isSignedIn,
    meta: { liveTopic: LIVE_TOPIC },
  });
  return isSignedIn ? (data?.unread_count ?? 0) : 0;
}

/** Marks the given `ids` as read, or every notification when they are omitted. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { ids?: string[] }) => api.post('/me/notifications/mark-read', { body }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY }),
  });
}
