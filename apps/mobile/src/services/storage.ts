import AsyncStorage from '@react-native-async-storage/async-storage';

/** The key prefixes of data that the server can send again. */
export const CACHE_KEYS = {
  queries: 'haulyard.query-cache',
  watchedListings: 'haulyard.watched-listing.',
} as const;

export async function listStorageKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function evictCaches(): Promise<void> {
  const keys = await Promise.all(Object.values(CACHE_KEYS).map(listStorageKeys));
  await AsyncStorage.multiRemove(keys.flat());
}

/** Storage for work that exists only on this device. When it is full, the caches are evicted. */
export function createDurableStorage() {
  const latestValues = new Map<string, string>();

  return {
    getItem: (key: string) => AsyncStorage.getItem(key),
    removeItem: (key: string) => AsyncStorage.removeItem(key),
    async setItem(key: string, value: string): Promise<void> {
      latestValues.set(key, value);
      try {
        await AsyncStorage.setItem(key, value);
      } catch {
        await evictCaches();
        // A later write may have succeeded during the eviction, and must not be undone.
        await AsyncStorage.setItem(key, latestValues.get(key) ?? value);
      }
    },
  };
}
