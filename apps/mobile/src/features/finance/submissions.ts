import { create } from 'zustand';

import {
  readApplications,
  removeApplication,
  type StoredApplication,
  writeApplication,
} from './applicationStorage';
import { api } from '../../services/api/client';
import { ApiError, isRetryableError } from '../../services/api/errors';
import type { SecureStorage } from '../../services/device/secureStorage';

/** An application that left the form. It stays in secure storage until it is `sent`. */
export type Submission = StoredApplication &
  (
    | { status: 'waiting' }
    | { status: 'sent'; reference: string }
    | { status: 'refused'; error: ApiError }
  );

/** A listing has at most one, so a second application cannot be made while the first waits. */
const useSubmissionStore = create<{ submissions: Submission[] }>(() => ({ submissions: [] }));

const isWaiting = (submission: Submission) => submission.status === 'waiting';
const getListingId = (application: StoredApplication) => application.request.listing_id;
const getSubmissions = () => useSubmissionStore.getState().submissions;
const isDiscarded = (submission: Submission) => !getSubmissions().includes(submission);

export function useSubmission(listingId: string): Submission | undefined {
  return useSubmissionStore(({ submissions }) =>
    submissions.find((submission) => getListingId(submission) === listingId),
  );
}

export function useHasWaitingSubmission(): boolean {
  return useSubmissionStore(({ submissions }) => submissions.some(isWaiting));
}

function replaceSubmission(listingId: string, submission?: Submission): void {
  const others = getSubmissions().filter((other) => getListingId(other) !== listingId);
  useSubmissionStore.setState({ submissions: submission ? [...others, submission] : others });
}

/** The request keeps its `id` across attempts, so the server stores it once. */
async function postApplication(
  storage: SecureStorage,
  application: StoredApplication,
): Promise<Submission> {
  try {
    const { reference } = await api.post('/finance-applications', { body: application.request });
    await removeApplication(storage, getListingId(application));
    return { ...application, status: 'sent', reference };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // After a 401 the session has ended, and the next attempt is made as a guest.
    return isRetryableError(error)
      ? { ...application, status: 'waiting' }
      : { ...application, status: 'refused', error };
  }
}

/** Stores the application, then sends it. A refusal is thrown, for the form to show. */
export async function submitApplication(storage: SecureStorage, application: StoredApplication) {
  await writeApplication(storage, application);
  const submission = await postApplication(storage, application);
  if (submission.status === 'refused') {
    await removeApplication(storage, getListingId(application));
    throw submission.error;
  }
  replaceSubmission(getListingId(application), submission);
}

/** Sends each waiting submission once, and returns those that are no longer waiting. */
export async function sendWaitingSubmissions(storage: SecureStorage): Promise<Submission[]> {
  const settledSubmissions: Submission[] = [];
  for (const submission of getSubmissions().filter(isWaiting)) {
    // The user can discard it during an earlier request, or during its own.
    if (isDiscarded(submission)) continue;
    const result = await postApplication(storage, submission);
    if (isDiscarded(submission) || isWaiting(result)) continue;
    replaceSubmission(getListingId(result), result);
    settledSubmissions.push(result);
  }
  return settledSubmissions;
}

export async function restoreSubmissions(storage: SecureStorage): Promise<void> {
  for (const application of await readApplications(storage)) {
    replaceSubmission(getListingId(application), { ...application, status: 'waiting' });
  }
}

export async function discardSubmission(storage: SecureStorage, listingId: string): Promise<void> {
  replaceSubmission(listingId);
  await removeApplication(storage, listingId);
}

export async function clearSubmissions(storage: SecureStorage): Promise<void> {
  useSubmissionStore.setState({ submissions: [] });
  for (const application of await readApplications(storage)) {
    await discardSubmission(storage, getListingId(application));
  }
}

export function countUnsentSubmissions(): number {
  return getSubmissions().filter((submission) => submission.status !== 'sent').length;
}
