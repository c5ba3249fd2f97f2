import type { ListingCardData } from '../../components/listing/listingText';
import type { Schema } from '../../services/api/types';
import type { OutboxEntry } from '../../services/outbox/entries';
import { enqueueRequest } from '../../services/outbox/outbox';

export type WatchItem = Schema<'WatchItem'>;

export const WATCH_RESOURCE_PREFIX = 'watch:';

export function getWatchResourceKey(listingId: string): string {
  return `${WATCH_RESOURCE_PREFIX}${listingId}`;
}

export function isWatchEntry(entry: OutboxEntry): boolean {
  return entry.resourceKey.startsWith(WATCH_RESOURCE_PREFIX);
}

/** The item that the server will return for `listing`, shown until it does. */
export function createWatchItem(listing: ListingCardData): WatchItem {
  const now = new Date().toISOString();
  return {
    listing,
    listing_updated_at: now,
    added_at: now,
    price_at_add: listing.price,
    currency_at_add: listing.currency,
    price_change: 'unchanged',
  };
}

function createRequestBase({ id }: WatchItem['listing']) {
  return {
    resourceKey: getWatchResourceKey(id),
    url: `/me/watchlist/${id}`,
    isBlocking: false,
  };
}

/** Adds a new item, or puts a removed one back with its first price and position. */
export function enqueueWatch(item: WatchItem): Promise<void> {
  const { listing, price_at_add, currency_at_add, added_at } = item;
  return enqueueRequest({
    ...createRequestBase(listing),
    method: 'put',
    body: { price_at_add, currency_at_add, added_at } satisfies Schema<'WatchInputRequest'>,
    description: `Watch ${listing.title}`,
    context: item,
  });
}

export function enqueueUnwatch(listing: WatchItem['listing']): Promise<void> {
  return enqueueRequest({
    ...createRequestBase(listing),
    method: 'delete',
    description: `Stop watching ${listing.title}`,
  });
}

/** Returns `items` after `entry`, newest first. A watch adds `addedItem`. */
export function applyWatchEntry(
  items: WatchItem[],
  entry: OutboxEntry,
  addedItem: WatchItem,
): WatchItem[] {
  const otherItems = items.filter(
    ({ listing }) => getWatchResourceKey(listing.id) !== entry.resourceKey,
  );
  if (entry.method === 'delete') return otherItems;
  return [addedItem, ...otherItems].sort(
    (first, second) => Date.parse(second.added_at) - Date.parse(first.added_at),
  );
}
