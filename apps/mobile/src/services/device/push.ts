export type PushPermission = 'granted' | 'denied' | 'undetermined';

export type PushEvent = {
  /** `received` arrived while the app was open. `tapped` was opened from the system's list. */
  type: 'received' | 'tapped';
  title: string;
  body: string;
  /** The server's payload, not yet validated. */
  data: unknown;
};

export type PushGateway = {
  /**
   * Asks for permission if it has not been given, and resolves to the device's own token.
   * Resolves to null when permission is refused or the build has no push credentials.
   */
  register(): Promise<string | null>;
  /** Calls `handler` for each push, starting with a tap that launched the app. Returns unsubscribe. */
  onReceive(handler: (event: PushEvent) => void): () => void;
  /** Never prompts. */
  getPermission(): Promise<PushPermission>;
};
