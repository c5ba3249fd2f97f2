import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { api } from '../../services/api/client';
import { useDeviceServices } from '../../services/device/DeviceServices';
import type { PushPermission } from '../../services/device/push';
import { useAccountId, useIsSignedIn } from '../../store/session';

const PUSH_PERMISSION_KEY = ['push-permission'] as const;

/** Read again whenever the app returns to the foreground, as it does from Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { push } = useDeviceServices();
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    networkMode: 'always',
  }).data;
}

/** Returns a function that shows the system's prompt, unless the user has already answered it. */
export function useRequestPushPermission(): () => void {
  const { push } = useDeviceServices();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    async mutationFn() {
      if ((await push.getPermission()) === 'undetermined') await push.register();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_KEY }),
  });
  return () => mutate();
}

/**
 * Keeps the server's copy of this device's token current. It never prompts.
 *
 * As a query it runs again on sign-in, reconnection and return to the foreground, which covers a
 * failed request and a token that the system has replaced.
 */
export function usePushTokenSync(): void {
  const { push } = useDeviceServices();
  const isSignedIn = useIsSignedIn();
  const accountId = useAccountId();
  const permission = usePushPermission();

  useQuery({
    queryKey: ['push-token', accountId],
    async queryFn() {
      // Permission may have been withdrawn since it was last read, and register() would prompt.
      const token = (await push.getPermission()) === 'granted' ? await push.register() : null;
      const platform = Platform.OS === 'android' ? 'android' : 'ios';
      if (token) await api.put('/me/push-token', { body: { token, platform } });
      return token;
    },
    enabled: isSignedIn && permission === 'granted',
    staleTime: 0,
  });
}
