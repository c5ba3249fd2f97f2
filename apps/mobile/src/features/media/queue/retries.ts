import { getActivity, updateActivity } from './activityStore';
import { updateUpload } from './uploadStore';
import { calculateBackoffMs } from '../../../services/backoff';

/** From this many errors an upload shows as failed, while automatic retries go on. */
export const VISIBLE_ERROR_COUNT = 3;
/** One to two minutes of retries, which bounds the mobile data that a bad link can use. */
export const MAX_ERROR_COUNT = 8;

const MAX_POLL_DELAY_MS = 15_000;

/** Counts an error and postpones the next attempt. Returns the new count. */
export function scheduleRetry(id: string): number {
  const errorCount = getActivity(id).errorCount + 1;
  updateActivity(id, { errorCount, notBefore: Date.now() + calculateBackoffMs(errorCount) });
  return errorCount;
}

export function schedulePoll(id: string): void {
  const pollCount = getActivity(id).pollCount + 1;
  const delayMs = Math.min(calculateBackoffMs(pollCount), MAX_POLL_DELAY_MS);
  updateActivity(id, { pollCount, notBefore: Date.now() + delayMs });
}

export function resetBackoff(id: string): void {
  updateActivity(id, { errorCount: 0, pollCount: 0, notBefore: 0 });
}

export function retryUpload(id: string): void {
  resetBackoff(id);
  updateUpload(id, { failure: null });
}
