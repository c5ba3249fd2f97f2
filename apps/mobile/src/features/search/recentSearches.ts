import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SearchParams } from './searchParams';

const MAX_RECENT_SEARCH_COUNT = 8;

export type RecentSearch = { label: string; params: SearchParams };

type RecentSearchState = { searches: RecentSearch[] };

const useRecentSearchStore = create<RecentSearchState>()(
  persist((): RecentSearchState => ({ searches: [] }), {
    name: 'haulyard.recent-searches',
    version: 1,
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
