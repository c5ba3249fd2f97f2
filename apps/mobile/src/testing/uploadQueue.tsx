/** Shared by the upload queue's tests, which run on fake timers. */
import { act } from '@testing-library/react-native';

import { createProfile } from './accounts';
import type { FakeServices } from './fakeServices';
import { createPickedFiles, LISTING_ID } from './mediaFixtures';
import { renderWithProviders } from './renderWithProviders';
import { Text } from '../components/ui/Text';
import { MediaStep } from '../features/media/MediaStep';
import { addUploads } from '../features/media/queue/uploadStore';
import { useUploadProgress } from '../features/media/useListingMedia';
import type { PutRequest } from '../services/device/fileUploader';

export const PHOTO_DESTINATION = { listingId: LISTING_ID, type: 'photo', order: 0 } as const;

export function BatchProgress() {
  const progress = useUploadProgress(LISTING_ID);
  return (
    <Text>{progress ? `Batch ${progress.uploadedCount}/${progress.totalCount}` : 'Idle'}</Text>
  );
}

export function advanceTime(durationMs = 5000) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function renderUploads(services: FakeServices) {
  await renderWithProviders(
    <MediaStep
      listingId={LISTING_ID}
      media={[]}
      isListingActive={false}
      header={<BatchProgress />}
    />,
    { services, signedInAs: createProfile() },
  );
  await advanceTime();
}

export async function queuePhotos(count = 1) {
  act(() => addUploads(PHOTO_DESTINATION, createPickedFiles(count)));
  await advanceTime();
}

export async function setOnline({ connectivity }: FakeServices, isOnline: boolean) {
  act(() => connectivity.setOnline(isOnline));
  await advanceTime();
}

/** Leaves each PUT in flight until the test calls its `finish`. */
export function stallTransfers({ fileUploader }: FakeServices) {
  const transfers: (PutRequest & { finish: () => void })[] = [];
  fileUploader.put.mockImplementation(
    (request) =>
      new Promise((resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        transfers.push({ ...request, finish: () => resolve(200) });
      }),
  );
  return transfers;
}
