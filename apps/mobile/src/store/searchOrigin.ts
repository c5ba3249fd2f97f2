import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Coordinates } from '../services/device/location';

/** The point that distances are measured from. */
export type SearchOrigin = Coordinates & {
  /** "Dubbo, NSW". */
  label: string;
  source: 'device' | 'typed';
};

type SearchOriginState = { origin: SearchOrigin | null };

const useSearchOriginStore = create<SearchOriginState>()(
  persist((): SearchOriginState => ({ origin: null }), {
    name: 'haulyard.search-origin',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Null until the user has shared their position or typed a place. */
export function useSearchOrigin(): SearchOrigin | null {
  return useSearchOriginStore((state) => state.origin);
}

export function setSearchOrigin(origin: SearchOrigin | null): void {
  useSearchOriginStore.setState({ origin });
}

export function getSearchOrigin(): SearchOrigin | null {
  return useSearchOriginStore.getState().origin;
}
