import {
  buildTitle,
  getResourceKey,
  type ListingChanges,
  type ListingOperation,
  LISTINGS_URL,
  type OwnListing,
} from './ownListing';
import { ownListingKeys } from './queries';
import type { OutboxRequest } from '../../services/outbox/entries';
import {
  discardOutboxEntry,
  discardResourceEntries,
  enqueueRequest,
  getOutboxEntries,
} from '../../services/outbox/outbox';

type ListingRequest = Omit<OutboxRequest, 'resourceKey'> & { context: ListingOperation };

function enqueueListingRequest(listingId: string, request: ListingRequest): Promise<void> {
  return enqueueRequest({
    resourceKey: getResourceKey(listingId),
    invalidates: [ownListingKeys.lists, ownListingKeys.counts],
    fixRoute: { name: 'ListingEditor', params: { listingId } },
    ...request,
  });
}

/** `draft` stands in for the listing until the server has created it. */
export function enqueueCreation(draft: OwnListing, values: ListingChanges): Promise<void> {
  return enqueueListingRequest(draft.id, {
    method: 'post',
    url: LISTINGS_URL,
    body: { id: draft.id, ...values },
    mergeKey: getResourceKey(draft.id),
    description: 'New listing',
    context: { type: 'create', draft },
  });
}

export function enqueueChanges(listing: OwnListing, changes: ListingChanges): Promise<void> {
  return enqueueListingRequest(listing.id, {
    method: 'patch',
    url: `${LISTINGS_URL}/${listing.id}`,
    body: changes,
    mergeKey: getResourceKey(listing.id),
    description: `Changes to ${buildTitle({ ...listing, ...changes })}`,
    context: { type: 'update' },
  });
}

/** `isDeferred` holds the request until the listing's uploads have ended. */
export function enqueuePublication(
  listing: OwnListing,
  { isDeferred }: { isDeferred: boolean },
): Promise<void> {
  return enqueueListingRequest(listing.id, {
    method: 'post',
    url: `${LISTINGS_URL}/${listing.id}/publish`,
    isBlocking: false,
    isDeferred,
    description: `Publishing ${listing.title}`,
    context: { type: 'publish' },
  });
}

export async function cancelDeferredPublication(listingId: string): Promise<void> {
  const deferredEntry = getOutboxEntries().find(
    (entry) => entry.isDeferred && entry.resourceKey === getResourceKey(listingId),
  );
  if (deferredEntry) await discardOutboxEntry(deferredEntry.id);
}

/** Drops the listing's refused edits, which would hold the request back. */
export async function enqueueSale(listing: OwnListing): Promise<void> {
  const refusedEntries = getOutboxEntries().filter(
    (entry) => entry.refusal && entry.resourceKey === getResourceKey(listing.id),
  );
  await Promise.all([
    ...refusedEntries.map(({ id }) => discardOutboxEntry(id)),
    enqueueListingRequest(listing.id, {
      method: 'post',
      url: `${LISTINGS_URL}/${listing.id}/mark-sold`,
      isBlocking: false,
      description: `Marking ${listing.title} sold`,
      context: { type: 'markSold' },
    }),
  ]);
}

/** Replaces the listing's queued requests. The outbox accepts the 404 of an unsynced draft. */
export async function enqueueDeletion(listing: OwnListing): Promise<void> {
  await Promise.all([
    discardResourceEntries(getResourceKey(listing.id)),
    enqueueListingRequest(listing.id, {
      method: 'delete',
      url: `${LISTINGS_URL}/${listing.id}`,
      description: `Deleting ${listing.title}`,
      context: { type: 'delete' },
    }),
  ]);
}
