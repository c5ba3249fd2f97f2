export type SignInBrowser = {
  /** Where the hosted pages return. The server accepts only addresses on its allow-list. */
  redirectUri: string;
  /** Shows `url`. Resolves to the redirect's URL, or to null when the browser closed first. */
  open(url: string): Promise<string | null>;
  /**
   * Calls `listener` with each redirect that arrives as a link, including the one that launched
   * the app. The same redirect may also resolve `open`. Returns the unsubscribe function.
   */
  subscribe(listener: (redirectUrl: string) => void): () => void;
};
