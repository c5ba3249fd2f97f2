import { setProgress, updateActivity } from './activityStore';
import { schedulePoll } from './retries';
import type { Upload, UploadStage } from './uploadStore';
import { api } from '../../../services/api/client';
import { isNetworkOrServerError } from '../../../services/api/errors';
import type { Schema } from '../../../services/api/types';
import type { DeviceServices } from '../../../services/device/DeviceServices';
import type { ResizeOptions } from '../../../services/device/mediaPicker';

export type UploadServices = Pick<DeviceServices, 'fileStorage' | 'fileUploader' | 'mediaPicker'>;

/** Resolves to the changes to store. A rejection goes to `handleStepError`. */
type Step = (
  upload: Upload,
  services: UploadServices,
  signal: AbortSignal,
) => Promise<Partial<Upload>>;

/** The file did not reach the server intact, so it must be sent again. */
export class TransferError extends Error {
  override name = 'TransferError';
}

type FileFormat = { extension: string; contentType: string; resize?: ResizeOptions };

const FILE_FORMATS: Record<Upload['type'], FileFormat> = {
  photo: {
    extension: 'jpg',
    contentType: 'image/jpeg',
    resize: { maxLongEdge: 2048, format: 'jpeg' },
  },
  // JPEG would turn a transparent background black.
  logo: { extension: 'png', contentType: 'image/png', resize: { maxLongEdge: 800, format: 'png' } },
  // The server reads the container, so this serves for an iPhone's MOV too.
  video: { extension: 'mp4', contentType: 'video/mp4' },
};

const RESENDABLE_FAILURE_CODES: Schema<'Media'>['failure_code'][] = [
  'upload_incomplete',
  'processing_error',
];

export function getFileName(upload: Upload): string {
  return `${upload.id}.${FILE_FORMATS[upload.type].extension}`;
}

const storeFile: Step = async (upload, { fileStorage, mediaPicker }) => {
  const { resize } = FILE_FORMATS[upload.type];
  const { uri } = upload.pickedFile;
  await fileStorage.save(
    getFileName(upload),
    resize ? await mediaPicker.resizeImage(uri, resize) : uri,
  );
  updateActivity(upload.id, { fileUri: await fileStorage.getUri(getFileName(upload)) });
  return { stage: 'stored' };
};

/** Each attempt asks for a fresh URL, so an expired one is never retried. */
const sendFile: Step = async (upload, { fileStorage, fileUploader }, signal) => {
  const { id, type, order, listingId } = upload;
  const fileUri = await fileStorage.getUri(getFileName(upload));
  if (!fileUri) return { stage: 'picked' };

  setProgress(id, 0);
  updateActivity(id, { isTransferring: true });
  try {
    const { upload_url: url, headers } = await api.post('/media/upload-url', {
      body: {
        id,
        type,
        order,
        listing_id: listingId,
        content_type: FILE_FORMATS[type].contentType,
        size_bytes: await fileStorage.getSize(fileUri),
      },
      signal,
    });
    if (!url) return { stage: 'reported' };

    const onProgress = (fraction: number) => setProgress(id, fraction);
    const status = await fileUploader
      .put({ fileUri, url, headers, signal, onProgress })
      .catch((cause: unknown) => {
        throw new TransferError('PUT got no response', { cause });
      });
    if (status < 200 || status > 299) throw new TransferError(`PUT failed with status ${status}`);
    return { stage: 'sent' };
  } finally {
    updateActivity(id, { isTransferring: false });
  }
};

const reportFile: Step = async ({ id }, _services, signal) => {
  const body = { upload_state: 'uploaded' } as const;
  return readOutcome(
    await api.patch('/media/{media_id}', { path: { media_id: id }, body, signal }),
  );
};

const pollOutcome: Step = async ({ id }, _services, signal) => {
  try {
    return readOutcome(await api.get('/media/{media_id}', { path: { media_id: id }, signal }));
  } catch (error) {
    // The server has the file, so a failed poll is not a failed upload.
    if (!isNetworkOrServerError(error)) throw error;
    schedulePoll(id);
    return {};
  }
};

function readOutcome(media: Schema<'Media'>): Partial<Upload> {
  if (media.upload_state === 'uploaded') return { stage: 'processed' };
  if (media.upload_state === 'pending') {
    schedulePoll(media.id);
    return { stage: 'reported' };
  }
  if (RESENDABLE_FAILURE_CODES.includes(media.failure_code)) {
    throw new TransferError(`Server reported failure_code ${media.failure_code}`);
  }
  return { failure: { message: media.failure_message, canRetry: false } };
}

/** The step that follows each stage, and how many uploads may run it at once. */
export const UPLOAD_STEPS = {
  // A decoded 48-megapixel photo takes about 200 MB.
  picked: { run: storeFile, concurrency: 1 },
  stored: { run: sendFile, concurrency: 3 },
  sent: { run: reportFile, concurrency: 3 },
  reported: { run: pollOutcome, concurrency: 3 },
} satisfies Partial<Record<UploadStage, { run: Step; concurrency: number }>>;
