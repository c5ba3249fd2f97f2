export type PickedDocument = {
  name: string;
  /** Null when the system does not report it. */
  sizeBytes: number | null;
  /** The value to append to a FormData. */
  formPart: Blob;
  /** Deletes the app's temporary copy. */
  release(): void;
};

export type SharedDocument = { name: string; mimeType: string; content: Uint8Array<ArrayBuffer> };

/** The system's file picker and share sheet. */
export type Documents = {
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedDocument | null>;
  share(document: SharedDocument): Promise<void>;
};
