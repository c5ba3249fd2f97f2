/**
 * Offline copies of the watched listings' details. Each has its own storage entry, because a full
 * list of them would overflow the single entry that holds the query cache.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { WatchItem } from './watchItems';
import { api } from '../../services/api/client';
import type { Schema } from '../../services/api/types';
import { reportError } from '../../services/crashReports';
import { CACHE_KEYS, listStorageKeys } from '../../services/storage';
import { defineStoredValue } from '../../services/storedValue';

const KEY_PREFIX = CACHE_KEYS.watchedListings;
/** The most listings that the API returns in one request. */
const BATCH_SIZE = 50;

type StoredDetail = { detail: Schema<'ListingDetail'>; fetchedAt: number };

const getStoredDetail = (key: string) => defineStoredValue<StoredDetail>(key, { version: 1 });

const getListingKeyPrefix = (listingId: string) => `${KEY_PREFIX}${listingId}.`;

/** The key holds the listing's version, so the keys alone tell which copies are out of date. */
const getKey = (item: WatchItem) => getListingKeyPrefix(item.listing.id) + item.listing_updated_at;

async function storeDetails(items: WatchItem[], signal: AbortSignal): Promise<void> {
  const query = { listing_id: items.map(({ listing }) => listing.id) };
  const { results } = await api.get('/me/watchlist/details', { query, signal });
  const fetchedAt = Date.now();
  for (const item of items) {
    const detail = results.find(({ id }) => id === item.listing.id);
    // After a sign-out, no write may follow the removal of the copies.
    if (!detail || signal.aborted) continue;
    await getStoredDetail(getKey(item)).write(AsyncStorage, { detail, fetchedAt });
  }
}

/** Stores the missing versions, and only then removes the copies that `items` no longer names. */
export async function syncStoredDetails(items: WatchItem[], signal: AbortSignal): Promise<void> {
  const storedKeys = new Set(await listStorageKeys(KEY_PREFIX));
  const missingItems = items.filter((item) => !storedKeys.has(getKey(item)));
  for (let start = 0; start < missingItems.length; start += BATCH_SIZE) {
    await storeDetails(missingItems.slice(start, start + BATCH_SIZE), signal);
  }
  if (signal.aborted) return;
  const currentKeys = new Set(items.map(getKey));
  await AsyncStorage.multiRemove([...storedKeys].filter((key) => !currentKeys.has(key)));
}

export async function clearStoredDetails(): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(KEY_PREFIX));
}

async function readStoredDetail(listingId: string): Promise<StoredDetail | null> {
  const latestKey = (await listStorageKeys(getListingKeyPrefix(listingId))).sort().at(-1);
  return latestKey ? getStoredDetail(latestKey).read(AsyncStorage) : null;
}

/** Fills the listing's detail query from its offline copy, unless the query has data already. */
export function useStoredDetail(listingId: string, queryKey: QueryKey): void {
  const queryClient = useQueryClient();

  const fillQuery = useEffectEvent((storedDetail: StoredDetail | null) => {
    if (storedDetail?.detail.id !== listingId || queryClient.getQueryData(queryKey)) return;
    queryClient.setQueryData(queryKey, storedDetail.detail, { updatedAt: storedDetail.fetchedAt });
  });

  useEffect(() => {
    readStoredDetail(listingId).then(fillQuery, reportError);
  }, [listingId]);
}
