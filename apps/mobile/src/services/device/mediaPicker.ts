export type PickRequest = {
  type: 'photo' | 'video';
  source: 'camera' | 'library';
  /** The most files that the user may select from the library. */
  maxCount: number;
  /** Where the camera stops recording. The library does not enforce it. */
  maxDurationSeconds?: number;
};

/** A temporary file, which the system may delete. */
export type PickedFile = { uri: string; durationSeconds: number | null };

/** Cancelling gives no files. Only the camera needs a permission. */
export type PickResult = { status: 'picked'; files: PickedFile[] } | { status: 'denied' };

export type ResizeOptions = { maxLongEdge: number; format: 'jpeg' | 'png' };

export type MediaPicker = {
  /** Shows the permission prompt if needed. Call it only from a tap. */
  pick(request: PickRequest): Promise<PickResult>;
  /** Returns the result of a `pick` during which Android killed the app. */
  recoverInterruptedPick(): Promise<PickedFile[]>;
  /** Writes an upright copy without metadata to a temporary file, and returns its URI. */
  resizeImage(uri: string, options: ResizeOptions): Promise<string>;
};
