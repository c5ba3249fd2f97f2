export type LinkOpener = {
  /** Hands `url` to the app that handles it. Resolves to false when the device has none. */
  open(url: string): Promise<boolean>;
};
