import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDeferredPublications } from './deferredPublication';
import { cacheListing, cacheNewDraft, evictListing } from './listingCache';
import { getOperation, LISTING_RESOURCE_PREFIX } from './ownListing';
import { storedDraftsOptions } from './queries';
import type { Schema } from '../../services/api/types';
import { catalogOptions } from '../../services/catalog';
import { useOutboxResponseHandler } from '../../services/outbox/outbox';
import { useIsSignedIn } from '../../store/session';
import { useProfile } from '../account/queries';

/** Keeps a seller's drafts on the device, and caches queued writes' responses. Mount it once. */
export function useListingSync(): void {
  const queryClient = useQueryClient();
  const role = useProfile().data?.role;
  const isSeller = useIsSignedIn() && (role === 'seller' || role === 'dealer');
  // The editor needs the catalog, which must be stored before the connection drops.
  useQuery({ ...catalogOptions, enabled: isSeller });
  useQuery({ ...storedDraftsOptions, enabled: isSeller });

  useDeferredPublications();

  useOutboxResponseHandler((entry, data) => {
    const operation = getOperation(entry);
    if (!operation) return;
    if (operation.type === 'delete') {
      evictListing(queryClient, entry.resourceKey.slice(LISTING_RESOURCE_PREFIX.length));
      return;
    }
    const cacheResponse = operation.type === 'create' ? cacheNewDraft : cacheListing;
    cacheResponse(queryClient, data as Schema<'OwnListingDetail'>);
  });
}
