import { createListingCard } from './listingFactory';
import { createPage, mockApi } from './mockApi';
import { createWatchItem, type WatchItem } from '../features/watchlist/watchItems';

export const listing = createListingCard({ title: '2019 Kenworth T909', price: '90000.00' });
export const itemUrl = `/me/watchlist/${listing.id}`;

export function createItem(overrides: Partial<WatchItem> = {}): WatchItem {
  return { ...createWatchItem(listing), ...overrides };
}

export function serveWatchList(items: WatchItem[]) {
  mockApi.onGet('/me/watchlist').reply(200, createPage(items));
}
