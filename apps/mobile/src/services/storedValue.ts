import type { SecureStorage } from './device/secureStorage';

/** AsyncStorage has these methods too. */
type KeyValueStorage = SecureStorage;

/**
 * One JSON value under `key`, stored as `{ version, state }` like a persisted zustand store.
 * A release that changes the value's shape must raise `version` and convert the earlier ones.
 */
export function defineStoredValue<Value>(key: string, { version }: { version: number }) {
  return {
    async read(storage: KeyValueStorage): Promise<Value | null> {
      const text = await storage.getItem(key);
      if (text === null) return null;
      const record: { version: number; state: Value } = JSON.parse(text);
      if (record.version !== version) {
        throw new Error(`${key} is stored with version ${record.version}, expected ${version}`);
      }
      return record.state;
    },
    write: (storage: KeyValueStorage, state: Value) =>
      storage.setItem(key, JSON.stringify({ version, state })),
    remove: (storage: KeyValueStorage) => storage.removeItem(key),
  };
}
