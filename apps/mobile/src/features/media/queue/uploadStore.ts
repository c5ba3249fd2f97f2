import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Schema } from '../../../services/api/types';
import type { PickedFile } from '../../../services/device/mediaPicker';
import { createDurableStorage } from '../../../services/storage';

/**
 * What has been completed. Every step is safe to repeat, so a restart resumes from the stage.
 *
 * picked → stored (on the device) → sent (to the bucket) → reported (to the API) → processed
 */
export type UploadStage = 'picked' | 'stored' | 'sent' | 'reported' | 'processed';

export type UploadFailure = { message: string; canRetry: boolean };

export type UploadDestination = {
  type: Schema<'MediaType'>;
  /** Null for the dealer logo. */
  listingId: string | null;
  order: number;
};

export type Upload = UploadDestination & {
  /** Also the id of the server's item, which is why a repeated step creates nothing new. */
  id: string;
  pickedFile: PickedFile;
  stage: UploadStage;
  /** Set when only the user can continue the upload. */
  failure: UploadFailure | null;
};

type UploadState = {
  uploads: Upload[];
  /** Where the open picker's files belong, in case Android kills the app while it is open. */
  pickDestination: UploadDestination | null;
};

export const useUploadStore = create<UploadState>()(
  persist((): UploadState => ({ uploads: [], pickDestination: null }), {
    name: 'haulyard.uploads',
    version: 1,
    storage: createJSONStorage(createDurableStorage),
    skipHydration: true,
  }),
);

export const getUploads = () => useUploadStore.getState().uploads;

/** Queues `files` at consecutive orders from `destination.order`. */
export function addUploads(destination: UploadDestination, files: PickedFile[]): void {
  const addedUploads = files.map((pickedFile, index): Upload => ({
    ...destination,
    id: randomUUID(),
    order: destination.order + index,
    pickedFile,
    stage: 'picked',
    failure: null,
  }));
  useUploadStore.setState({ uploads: [...getUploads(), ...addedUploads] });
}

export function updateUpload(id: string, changes: Partial<Upload>): void {
  useUploadStore.setState({
    uploads: getUploads().map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
  });
}

/** An upload that has not started yet tells the server its order when it does. */
export function setUploadOrder(orderedIds: string[]): void {
  useUploadStore.setState({
    uploads: getUploads().map((upload) =>
      orderedIds.includes(upload.id) ? { ...upload, order: orderedIds.indexOf(upload.id) } : upload,
    ),
  });
}

/** The queue then cancels their transfers and deletes their files. */
export function removeUploads(shouldRemove: (upload: Upload) => boolean): void {
  useUploadStore.setState({ uploads: getUploads().filter((upload) => !shouldRemove(upload)) });
}

export function discardListingUploads(listingId: string): void {
  removeUploads((upload) => upload.listingId === listingId);
}

export function setPickDestination(pickDestination: UploadDestination | null): void {
  useUploadStore.setState({ pickDestination });
}

export function clearUploads(): void {
  useUploadStore.setState({ uploads: [], pickDestination: null });
}

export function countUnfinishedUploads(): number {
  return getUploads().filter((upload) => upload.stage !== 'processed').length;
}
