import { getActivity } from './activityStore';
import { MAX_ERROR_COUNT, scheduleRetry, VISIBLE_ERROR_COUNT } from './retries';
import { TransferError } from './steps';
import { removeUploads, updateUpload, type Upload } from './uploadStore';
import { api } from '../../../services/api/client';
import { ApiError, describeError, isRetryableError } from '../../../services/api/errors';
import { reportError } from '../../../services/crashReports';

const UNREADABLE_FILE_MESSAGE = 'We couldn’t read or save this file. Check your free storage.';

/** Decides what follows a failed step: discard, send again, repeat the step, or ask the user. */
export async function handleStepError(upload: Upload, error: unknown): Promise<void> {
  if (isListingClosed(upload, error)) {
    removeUploads(({ id }) => id === upload.id);
  } else if (upload.stage === 'picked') {
    updateUpload(upload.id, { failure: { message: UNREADABLE_FILE_MESSAGE, canRetry: true } });
  } else if (isFileMissingOnServer(error)) {
    updateUpload(upload.id, { stage: 'stored' });
    await retryLater(upload);
  } else if (isRetryableError(error)) {
    await retryLater(upload);
  } else {
    reportError(error);
    updateUpload(upload.id, { failure: { message: describeError(error), canRetry: true } });
  }
}

function isListingClosed(upload: Upload, error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  if (error.hasCode('listing_sold') || error.hasCode('listing_removed')) return true;
  // A 404 may precede the draft's creation, so only the last attempt's counts.
  const isLastAttempt = getActivity(upload.id).errorCount + 1 >= MAX_ERROR_COUNT;
  return error.status === 404 && upload.stage === 'stored' && isLastAttempt;
}

/** The server deletes an abandoned item after a day, and then answers 404. */
function isFileMissingOnServer(error: unknown): boolean {
  if (error instanceof TransferError) return true;
  return error instanceof ApiError && (error.status === 404 || error.hasCode('upload_missing'));
}

async function retryLater({ id, stage }: Upload): Promise<void> {
  const errorCount = scheduleRetry(id);
  if (stage !== 'stored' || errorCount < VISIBLE_ERROR_COUNT) return;
  // A failed item does not block publishing. If this request is lost, the item stays pending.
  await api
    .patch('/media/{media_id}', { path: { media_id: id }, body: { upload_state: 'failed' } })
    .catch(reportError);
}
