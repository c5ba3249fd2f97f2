/** The server's limits, repeated here because files are checked offline, before any upload. */
export const MAX_COUNTS = { photo: 40, video: 3 } as const;
export const MAX_VIDEO_SECONDS = 60;
const MAX_VIDEO_MEGABYTES = 200;

/** A camera that stops recording at the limit writes a few frames more. */
const DURATION_TOLERANCE_SECONDS = 0.5;
const BYTES_PER_MEGABYTE = 1024 * 1024;

export type ListingMediaType = keyof typeof MAX_COUNTS;

/** Returns the message for a video that the server would refuse, or null. */
export function findVideoError(video: { durationSeconds: number | null; sizeBytes: number }) {
  if ((video.durationSeconds ?? 0) > MAX_VIDEO_SECONDS + DURATION_TOLERANCE_SECONDS) {
    return `That video is longer than ${MAX_VIDEO_SECONDS} seconds. Trim it and add it again.`;
  }
  if (video.sizeBytes > MAX_VIDEO_MEGABYTES * BYTES_PER_MEGABYTE) {
    return `That video is over ${MAX_VIDEO_MEGABYTES} MB. Trim it, or record at a lower quality.`;
  }
  return null;
}
