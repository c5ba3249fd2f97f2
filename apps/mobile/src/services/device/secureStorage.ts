/** The platform's encrypted store, for tokens and personal data. Keep each value under 2 KB. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};
