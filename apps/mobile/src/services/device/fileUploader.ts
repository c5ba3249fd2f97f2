export type PutRequest = {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress: (fraction: number) => void;
};

export type FileUploader = {
  /**
   * Streams the file as the body of a PUT, without the API's timeout or bearer token.
   * Resolves to the HTTP status, whatever it is. Rejects if no response arrives.
   */
  put(request: PutRequest): Promise<number>;
};
