import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useEffect, useMemo, useRef } from 'react';

import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { reportError } from '../../services/crashReports';
import {
  enqueueRequest,
  useOutboxEntries,
  useOutboxResponseHandler,
} from '../../services/outbox/outbox';
import { useIsSignedIn } from '../../store/session';

export type Profile = Schema<'Profile'>;
export type ProfileChanges = Schema<'PatchedProfileUpdateRequest'>;

const SETTINGS_RESOURCE_KEY = 'notification-settings';

export const profileQueryOptions = queryOptions({
  queryKey: ['profile'],
  queryFn: ({ signal }) => api.get('/me', { signal }),
  gcTime: Infinity,
  meta: { persist: true, liveTopic: 'profile' },
});

/** The signed-in user. `data` is undefined for a guest. */
export function useProfile() {
  return useQuery({ ...profileQueryOptions, enabled: useIsSignedIn() });
}

/** Returns `profile` with the settings that are still waiting in the outbox. */
export function useProfileWithQueuedSettings(profile: Profile): Profile {
  const entries = useOutboxEntries(SETTINGS_RESOURCE_KEY);
  return useMemo(
    () => Object.assign({}, profile, ...entries.map(({ body }) => body)),
    [entries, profile],
  );
}

export function enqueueSettingsChange(changes: ProfileChanges): Promise<void> {
  return enqueueRequest({
    resourceKey: SETTINGS_RESOURCE_KEY,
    mergeKey: SETTINGS_RESOURCE_KEY,
    method: 'patch',
    url: '/me',
    body: changes,
    description: 'Notification settings',
  });
}

/** Caches the responses to queued settings, and sends the device's time zone. Mount it once. */
export function useProfileSync(): void {
  const queryClient = useQueryClient();
  const { data: profile } = useProfile();
  const checkedAccountId = useRef<string>(null);

  useOutboxResponseHandler((entry, data) => {
    if (entry.resourceKey !== SETTINGS_RESOURCE_KEY) return;
    queryClient.setQueryData(profileQueryOptions.queryKey, data as Profile);
  });

  // Once per launch: two devices in different zones would otherwise overwrite each other forever.
  useEffect(() => {
    if (!profile || checkedAccountId.current === profile.id) return;
    checkedAccountId.current = profile.id;
    const { timeZone } = getCalendars()[0];
    if (timeZone && timeZone !== profile.time_zone) {
      api.patch('/me', { body: { time_zone: timeZone } }).catch(reportError);
    }
  }, [profile]);
}
