import { INITIAL_ACTIVITY, type UploadActivity } from './queue/activityStore';
import { VISIBLE_ERROR_COUNT } from './queue/retries';
import type { Upload, UploadFailure } from './queue/uploadStore';
import type { Schema } from '../../services/api/types';

export type MediaStatus =
  | { kind: 'preparing' | 'waiting' | 'uploading' | 'processing' | 'uploaded' }
  /** Pending on the server, from another device or an import. */
  | { kind: 'pendingElsewhere' }
  /** `isStalled`: the cause is the connection, so the upload resumes when that recovers. */
  | ({ kind: 'failed'; isStalled?: boolean } & UploadFailure);

/** A photo or video as its owner sees it, whether it is on the server or only on the device. */
export type MediaItem = {
  id: string;
  type: Schema<'MediaType'>;
  order: number;
  /** Null for a video that has no poster yet. */
  previewUri: string | null;
  /** A BlurHash. */
  placeholder: string | null;
  durationSeconds: number | null;
  status: MediaStatus;
};

/** Deletions and the photo order that the server's copy does not show yet. */
export type MediaEdits = { deletedIds: string[]; photoIds: string[] };

const STATUS_KINDS = {
  picked: 'preparing',
  stored: 'waiting',
  sent: 'processing',
  reported: 'processing',
  processed: 'uploaded',
} as const;

function getUploadStatus({ stage, failure }: Upload, activity: UploadActivity): MediaStatus {
  if (failure) return { kind: 'failed', ...failure };
  if (activity.isTransferring) return { kind: 'uploading' };
  if (activity.errorCount >= VISIBLE_ERROR_COUNT && (stage === 'stored' || stage === 'sent')) {
    return { kind: 'failed', message: 'Upload failed', canRetry: true, isStalled: true };
  }
  return { kind: STATUS_KINDS[stage] };
}

function getServerStatus(media: Schema<'Media'>): MediaStatus {
  if (media.upload_state === 'uploaded') return { kind: 'uploaded' };
  if (media.upload_state === 'pending') return { kind: 'pendingElsewhere' };
  return { kind: 'failed', message: media.failure_message, canRetry: false };
}

export function toLocalItem(upload: Upload, activity = INITIAL_ACTIVITY): MediaItem {
  const { id, type, order, pickedFile } = upload;
  return {
    id,
    type,
    order,
    previewUri: type === 'video' ? null : (activity.fileUri ?? pickedFile.uri),
    placeholder: null,
    durationSeconds: pickedFile.durationSeconds,
    status: getUploadStatus(upload, activity),
  };
}

function toServerItem(media: Schema<'Media'>): MediaItem {
  return {
    id: media.id,
    type: media.type,
    order: media.order,
    previewUri: media.card_url,
    placeholder: media.placeholder,
    durationSeconds: media.duration_seconds,
    status: getServerStatus(media),
  };
}

/** Returns the items in display order. The device's copy of an item is the more recent. */
export function mergeMediaItems(
  serverMedia: readonly Schema<'Media'>[],
  localItems: MediaItem[],
  { deletedIds, photoIds }: MediaEdits,
): MediaItem[] {
  const allItems = [...serverMedia.map(toServerItem), ...localItems];
  return [...new Map(allItems.map((item) => [item.id, item])).values()]
    .filter(({ id }) => !deletedIds.includes(id))
    .map((item) =>
      photoIds.includes(item.id) ? { ...item, order: photoIds.indexOf(item.id) } : item,
    )
    .sort((left, right) => left.order - right.order);
}

export const isFailed = ({ status }: MediaItem) => status.kind === 'failed';
export const isStalled = ({ status }: MediaItem) =>
  status.kind === 'failed' && Boolean(status.isStalled);
export const isUploaded = ({ status }: MediaItem) => status.kind === 'uploaded';
export const isPending = (item: MediaItem) => !isFailed(item) && !isUploaded(item);

export function findCover(items: MediaItem[]): MediaItem | undefined {
  const photos = items.filter(({ type }) => type === 'photo');
  return photos.find((photo) => !isFailed(photo)) ?? photos.find(isStalled);
}
