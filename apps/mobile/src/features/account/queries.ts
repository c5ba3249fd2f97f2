import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';
import { useCallback, useEffect, useRef } from 'react';

import { api } from '../../services/api/client';
import { isNetworkError } from '../../services/api/errors';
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

export const PROFILE_RESOURCE_KEY = 'profile';

export const profileQueryOptions = queryOptions({
  queryKey: ['profile'],
  queryFn: ({ signal }) => api.get('/me', { signal }),
  gcTime: Infinity,
  meta: { persist: true, liveTopic: 'profile' },
});

/** The signed-in user, with their queued changes. `data` is undefined for a guest. */
export function useProfile() {
  const entries = useOutboxEntries(PROFILE_RESOURCE_KEY);
  const applyQueuedChanges = useCallback(
    (profile: Profile): Profile => Object.assign({}, profile, ...entries.map(({ body }) => body)),
    [entries],
  );
  return useQuery({ ...profileQueryOptions, enabled: useIsSignedIn(), select: applyQueuedChanges });
}

export function enqueueProfileChanges(changes: ProfileChanges): Promise<void> {
  return enqueueRequest({
    resourceKey: PROFILE_RESOURCE_KEY,
    mergeKey: PROFILE_RESOURCE_KEY,
    method: 'patch',
    url: '/me',
    body: changes,
    description: 'Changes to your profile',
    fixRoute: { name: 'EditProfile' },
  });
}

/** Returns a function that saves at once, so that a form shows a refusal, or queues when offline. */
export function useProfileSaver(): (changes: ProfileChanges) => Promise<void> {
  const queryClient = useQueryClient();
  const hasQueuedChanges = useOutboxEntries(PROFILE_RESOURCE_KEY).length > 0;

  return async (changes) => {
    // A direct request would overtake the queued one, which would then overwrite it.
    if (hasQueuedChanges) return enqueueProfileChanges(changes);
    try {
      const profile = await api.patch('/me', { body: changes });
      queryClient.setQueryData(profileQueryOptions.queryKey, profile);
    } catch (error) {
      if (!isNetworkError(error)) throw error;
      await enqueueProfileChanges(changes);
    }
  };
}

/** Caches the responses to queued changes, and sends the device's time zone. Mount it once. */
export function useProfileSync(): void {
  const queryClient = useQueryClient();
  const { data: profile } = useProfile();
  const checkedAccountId = useRef<string>(null);

  useOutboxResponseHandler((entry, data) => {
    if (entry.resourceKey !== PROFILE_RESOURCE_KEY) return;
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
