import type { SecureStorage } from '../../src/services/device/secureStorage';

/** Not encrypted: a browser has no keychain. */
export const browserSecureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};
