export type LinkOpener = {
  /** Hands `url` to the app that handles it. Resolves to false when the device has none. */
  open(url: string): Promise<boolean>;
  /** Opens the app's page in the system settings, where a refused permission can be granted. */
  openSettings(): Promise<void>;
};
