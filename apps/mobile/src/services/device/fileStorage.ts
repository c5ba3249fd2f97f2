/**
 * Files that outlive a restart and that the system does not purge.
 *
 * Store a file's name, never its URI: iOS moves the app's directory on each update.
 */
export type FileStorage = {
  /** Copies the file at `sourceUri`, replacing any file called `name`. */
  save(name: string, sourceUri: string): Promise<void>;
  /** Resolves to null if there is no such file. */
  getUri(name: string): Promise<string | null>;
  listNames(): Promise<string[]>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  /** The size in bytes of a stored or picked file. */
  getSize(uri: string): Promise<number>;
};
