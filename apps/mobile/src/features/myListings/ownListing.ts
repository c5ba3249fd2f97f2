import type { Schema } from '../../services/api/types';
import type { OutboxEntry } from '../../services/outbox/entries';

export type OwnListing = Schema<'OwnListing'>;
export type ListingChanges = Schema<'PatchedListingInputRequest'>;

/** A listing as it will be once the device's queued requests are accepted. */
export type LocalListing = OwnListing & {
  syncState: 'synced' | 'waiting' | 'refused';
  isPublishQueued: boolean;
  /** True while the queued publication waits for uploads. */
  isPublishDeferred: boolean;
  isDeleteQueued: boolean;
};

/** Stored as the `context` of each outbox entry that writes a listing. */
export type ListingOperation =
  { type: 'create'; draft: OwnListing } | { type: 'update' | 'publish' | 'markSold' | 'delete' };

export const UNTITLED_LISTING = 'Untitled listing';
export const LISTINGS_URL = '/me/listings';
export const LISTING_RESOURCE_PREFIX = 'listing:';

export function getResourceKey(listingId: string): string {
  return `${LISTING_RESOURCE_PREFIX}${listingId}`;
}

/** Returns undefined for an entry that another feature queued. */
export function getOperation(entry: OutboxEntry): ListingOperation | undefined {
  // Media edits share the listing's resource key, and their context has no `type`.
  const operation = entry.context as ListingOperation | undefined;
  const isListingEntry = entry.resourceKey.startsWith(LISTING_RESOURCE_PREFIX);
  return isListingEntry && operation?.type ? operation : undefined;
}

/** The drafts whose creation is still queued, newest first. */
export function getQueuedDrafts(entries: readonly OutboxEntry[]): OwnListing[] {
  return entries
    .map(getOperation)
    .flatMap((operation) => (operation?.type === 'create' ? [operation.draft] : []))
    .reverse();
}

export function isOpen({ status }: OwnListing): boolean {
  return status === 'draft' || status === 'active';
}

/** True when a saved change reaches buyers, now or as soon as the outbox is sent. */
export function isLive(listing: LocalListing): boolean {
  return listing.status === 'active' || listing.isPublishQueued;
}

export function buildTitle(names: Pick<ListingChanges, 'year' | 'make' | 'model' | 'variant'>) {
  const { year, make, model, variant } = names;
  return [year, make, model, variant].filter(Boolean).join(' ') || UNTITLED_LISTING;
}

/** `includeRefused` keeps refused values, for the editor in which the seller corrects them. */
export function applyQueuedRequests(
  listing: OwnListing,
  allEntries: readonly OutboxEntry[],
  { includeRefused = listing.status === 'draft' } = {},
): LocalListing {
  const entries = allEntries.filter(
    (entry) => entry.resourceKey === getResourceKey(listing.id) && getOperation(entry),
  );
  const isQueued = (type: ListingOperation['type']) =>
    entries.some((entry) => !entry.refusal && getOperation(entry)?.type === type);
  const bodies = entries
    .filter((entry) => isOpen(listing) && (includeRefused || !entry.refusal))
    .map((entry) => entry.body);
  const changedListing: OwnListing = Object.assign({}, listing, ...bodies);

  return {
    ...changedListing,
    title: buildTitle(changedListing),
    status: isQueued('markSold') ? 'sold' : listing.status,
    syncState: getSyncState(entries),
    isPublishQueued: listing.status === 'draft' && isQueued('publish'),
    isPublishDeferred: entries.some((entry) => entry.isDeferred),
    isDeleteQueued: isQueued('delete'),
  };
}

function getSyncState(entries: OutboxEntry[]): LocalListing['syncState'] {
  if (entries.some((entry) => entry.refusal)) return 'refused';
  return entries.some((entry) => !entry.isDeferred) ? 'waiting' : 'synced';
}
