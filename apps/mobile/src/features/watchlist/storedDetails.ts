/**
 * Offline copies of the watched listings' details. Each has its own storage entry, because 200 of
 * them would overflow the single entry that holds the query cache.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { WatchItem } from './watchItems';
import { api } from '../../services/api/client';
import { hasStatus } from '../../services/api/errors';
import type { Schema } from '../../services/api/types';
import { reportError } from '../../services/crashReports';
import { CACHE_KEYS, listStorageKeys } from '../../services/storage';

const KEY_PREFIX = CACHE_KEYS.watchedListings;

type StoredDetail = { detail: Schema<'ListingDetail'>; fetchedAt: number };

const getListingKeyPrefix = (listingId: string) => `${KEY_PREFIX}${listingId}.`;

/** The key holds the listing's version, so the keys alone tell which copies are out of date. */
const getKey = (item: WatchItem) => getListingKeyPrefix(item.listing.id) + item.listing_updated_at;

async function storeDetail(item: WatchItem, signal: AbortSignal): Promise<void> {
  const path = { listing_id: item.listing.id };
  try {
    const detail = await api.get('/listings/{listing_id}', { path, signal });
    const storedDetail: StoredDetail = { detail, fetchedAt: Date.now() };
    await AsyncStorage.setItem(getKey(item), JSON.stringify(storedDetail));
  } catch (error) {
    if (!hasStatus(error, 404)) throw error;
  }
}

/** Stores the missing versions, and only then removes the copies that `items` no longer names. */
export async function syncStoredDetails(items: WatchItem[], signal: AbortSignal): Promise<void> {
  const storedKeys = await listStorageKeys(KEY_PREFIX);
  for (const item of items) {
    if (!storedKeys.includes(getKey(item))) await storeDetail(item, signal);
  }
  if (signal.aborted) return;
  const currentKeys = new Set(items.map(getKey));
  await AsyncStorage.multiRemove(storedKeys.filter((key) => !currentKeys.has(key)));
}

export async function clearStoredDetails(): Promise<void> {
  await AsyncStorage.multiRemove(await listStorageKeys(KEY_PREFIX));
}

async function readStoredDetail(listingId: string): Promise<StoredDetail | null> {
  const latestKey = (await listStorageKeys(getListingKeyPrefix(listingId))).sort().at(-1);
  return latestKey ? JSON.parse((await AsyncStorage.getItem(latestKey)) ?? 'null') : null;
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
