import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createEmptyDraft } from './emptyDraft';
import { useOutboxEntries } from '../../services/outbox/outbox';
import type { Profile } from '../account/queries';
import { findCachedListing, findNewestVersion } from '../myListings/listingCache';
import { applyQueuedRequests, getQueuedDrafts, getResourceKey } from '../myListings/ownListing';
import { getOwnListingOptions } from '../myListings/queries';

/** The best version of a listing that the device has, so that the editor opens offline. */
export function useEditedListing(listingId: string, isNew: boolean, profile: Profile) {
  const queryClient = useQueryClient();
  const entries = useOutboxEntries(getResourceKey(listingId));
  const [queuedDraft] = getQueuedDrafts(entries);
  const query = useQuery({ ...getOwnListingOptions(listingId), enabled: !isNew && !queuedDraft });
  const emptyDraft = useMemo(() => createEmptyDraft(listingId, profile), [listingId, profile]);

  const serverListing = findNewestVersion([query.data, findCachedListing(queryClient, listingId)]);
  const listing = serverListing ?? queuedDraft ?? (isNew ? emptyDraft : undefined);

  return {
    query,
    listing: listing && applyQueuedRequests(listing, entries, { includeRefused: true }),
    /** Undefined while only a list's version of the listing is known. */
    media: query.data?.media ?? (serverListing ? undefined : []),
  };
}
