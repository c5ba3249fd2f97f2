/** Typed values that are not in the outbox: too recent, invalid, or a live listing's before Save. */
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { FieldName, ListingFormValues } from './values';
import type { AccountStore } from '../../../services/session/sessionController';
import { createDurableStorage } from '../../../services/storage';

type ValuesByListingId = Record<string, Partial<ListingFormValues>>;

export const useUnsavedValuesStore = create<{ valuesByListingId: ValuesByListingId }>()(
  persist(() => ({ valuesByListingId: {} }), {
    name: 'haulyard.unsaved-listing-values',
    version: 1,
    storage: createJSONStorage(createDurableStorage),
  }),
);

export function useAreUnsavedValuesRestored(): boolean {
  const { onFinishHydration, hasHydrated } = useUnsavedValuesStore.persist;
  return useSyncExternalStore(onFinishHydration, hasHydrated);
}

export function useHasUnsavedValues(listingId: string): boolean {
  return useUnsavedValuesStore((state) => listingId in state.valuesByListingId);
}

export function getUnsavedValues(listingId: string): Partial<ListingFormValues> {
  return useUnsavedValuesStore.getState().valuesByListingId[listingId] ?? {};
}

export function storeUnsavedValues(listingId: string, values: Partial<ListingFormValues>): void {
  const valuesByListingId = { ...useUnsavedValuesStore.getState().valuesByListingId };
  const hasValues = Object.keys(values).length > 0;
  // Each `setState` is a storage write, and a bulk action calls this for up to 500 listings.
  if (!hasValues && !(listingId in valuesByListingId)) return;
  if (hasValues) valuesByListingId[listingId] = values;
  else delete valuesByListingId[listingId];
  useUnsavedValuesStore.setState({ valuesByListingId });
}

/** Discards the fields in `names`, or all of them. */
export function discardUnsavedValues(listingId: string, names?: readonly FieldName[]): void {
  const keptValues = names ? { ...getUnsavedValues(listingId) } : {};
  names?.forEach((name) => delete keptValues[name]);
  storeUnsavedValues(listingId, keptValues);
}

export const unsavedValuesAccountStore: AccountStore = {
  clear: () => void useUnsavedValuesStore.setState({ valuesByListingId: {} }),
  countUnsynced: () => Object.keys(useUnsavedValuesStore.getState().valuesByListingId).length,
};
