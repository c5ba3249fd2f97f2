import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SearchParams } from './searchParams';

const MAX_RECENT_SEARCH_COUNT = 8;

export type RecentSearch = { label: string; params: SearchParams };

const useRecentSearchStore = create<{ searches: RecentSearch[] }>()(
  persist(() => ({ searches: [] as RecentSearch[] }), {
    name: 'haulyard.recent-searches',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Newest first. */
export function useRecentSearches(): RecentSearch[] {
  return useRecentSearchStore((state) => state.searches);
}

export function addRecentSearch(search: RecentSearch): void {
  useRecentSearchStore.setState(({ searches }) => {
    const otherSearches = searches.filter(
      ({ label }) => label.toLowerCase() !== search.label.toLowerCase(),
    );
    return { searches: [search, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ searches: [] });
}
