import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useActivityStore } from './activityStore';
import { addUploads, clearUploads, discardListingUploads, setPickDestination } from './uploadStore';
import { Text } from '../../../components/ui/Text';
import type { PutRequest } from '../../../services/device/fileUploader';
import { enqueueRequest } from '../../../services/outbox/outbox';
import { createProfile } from '../../../testing/accounts';
import { createFakeServices, type FakeServices } from '../../../testing/fakeServices';
import { killApp } from '../../../testing/killApp';
import {
  createPickedFiles,
  getReportedStates,
  getUploadUrlRequests,
  LISTING_ID,
  mockUploadApi,
} from '../../../testing/mediaFixtures';
import { mockApi } from '../../../testing/mockApi';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { MediaStep } from '../MediaStep';
import { useUploadProgress } from '../useListingMedia';

const ALL_RETRIES_MS = 10 * 60_000;
const photoDestination = { listingId: LISTING_ID, type: 'photo', order: 0 } as const;

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  mockUploadApi();
});

afterEach(() => jest.useRealTimers());

function BatchProgress() {
  const progress = useUploadProgress(LISTING_ID);
  return (
    <Text>{progress ? `Batch ${progress.uploadedCount}/${progress.totalCount}` : 'Idle'}</Text>
  );
}

const advanceTime = (durationMs = 5000) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function startApp() {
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

/** Keeps only what a killed app leaves behind: its stored data and its files. */
async function restartApp() {
  killApp();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  clearUploads();
  useActivityStore.setState({}, true);
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
  await startApp();
}

async function queuePhotos(count = 1) {
  act(() => addUploads(photoDestination, createPickedFiles(count)));
  await advanceTime();
}

async function setOnline(isOnline: boolean) {
  act(() => services.connectivity.setOnline(isOnline));
  await advanceTime();
}

/** Leaves each PUT in flight until the test calls its `finish`. */
function holdTransfers() {
  const transfers: (PutRequest & { finish: () => void })[] = [];
  services.fileUploader.put.mockImplementation(
    (request) =>
      new Promise((resolve, reject) => {
        request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        transfers.push({ ...request, finish: () => resolve(200) });
      }),
  );
  return transfers;
}

function refuseUploadUrl(status: number, code: string, detail = '') {
  mockApi.onPost('/media/upload-url').reply(status, { errors: [{ code, detail, attr: null }] });
}

it('resizes a photo, sends it, reports it and then deletes its file', async () => {
  await startApp();

  await queuePhotos();

  expect(services.mediaPicker.resizeImage).toHaveBeenCalledWith('file:///cache/0', {
    maxLongEdge: 2048,
    format: 'jpeg',
  });
  expect(getUploadUrlRequests()).toMatchObject([
    { listing_id: LISTING_ID, type: 'photo', content_type: 'image/jpeg', size_bytes: 1000 },
  ]);
  expect(getReportedStates()).toEqual(['uploaded']);
  expect(await services.fileStorage.listNames()).toEqual([]);
});

it('sends three files at a time', async () => {
  const transfers = holdTransfers();
  await startApp();

  await queuePhotos(5);
  expect(transfers).toHaveLength(3);
  transfers[0]?.finish();
  await advanceTime();

  expect(transfers).toHaveLength(4);
  expect(screen.getByText('Batch 1/5')).toBeOnTheScreen();
});

it('shows the progress of each file', async () => {
  const transfers = holdTransfers();
  await startApp();
  await queuePhotos(2);

  act(() => transfers[1]?.onProgress(0.645));

  expect(screen.getByText('Uploading 0%')).toBeOnTheScreen();
  expect(screen.getByText('Uploading 64%')).toBeOnTheScreen();
});

it('stores photos offline and sends them on reconnection', async () => {
  await startApp();
  await setOnline(false);

  await queuePhotos();
  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
  expect(await services.fileStorage.listNames()).toHaveLength(1);
  expect(getUploadUrlRequests()).toEqual([]);
  await setOnline(true);

  expect(getReportedStates()).toEqual(['uploaded']);
});

it('waits until the outbox has created the draft', async () => {
  mockApi.onPost('/me/listings').networkError();
  await startApp();
  const resourceKey = `listing:${LISTING_ID}`;
  await act(() =>
    enqueueRequest({
      resourceKey,
      method: 'post',
      url: '/me/listings',
      description: 'New listing',
      context: { type: 'create' },
    }),
  );

  await queuePhotos();
  expect(getUploadUrlRequests()).toEqual([]);
  mockApi.onPost('/me/listings').reply(201, { id: LISTING_ID, media: [] });
  await advanceTime(60_000);

  expect(getReportedStates()).toEqual(['uploaded']);
});

it('asks for a fresh URL for the same item when one has expired', async () => {
  services.fileUploader.put.mockResolvedValueOnce(403);
  await startApp();

  await queuePhotos();

  const [firstRequest, secondRequest] = getUploadUrlRequests();
  expect(secondRequest?.id).toBe(firstRequest?.id);
  expect(services.fileUploader.put.mock.calls.map(([{ url }]) => url)).toEqual([
    'https://staging.haulyard.test/1',
    'https://staging.haulyard.test/2',
  ]);
  expect(getReportedStates()).toEqual(['uploaded']);
});

describe('when every transfer fails', () => {
  beforeEach(async () => {
    services.fileUploader.put.mockRejectedValue(new Error('Connection reset'));
    await startApp();
    await queuePhotos();
    await advanceTime(ALL_RETRIES_MS);
    services.fileUploader.put.mockResolvedValue(200);
  });

  it('stops after eight attempts, keeps the file and reports the failure', async () => {
    expect(services.fileUploader.put).toHaveBeenCalledTimes(8);
    expect(screen.getByText('Upload failed')).toBeOnTheScreen();
    expect(await services.fileStorage.listNames()).toHaveLength(1);
    expect(getReportedStates().at(-1)).toBe('failed');
  });

  it('resumes on "Try again"', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Try again, photo 1' }));
    await advanceTime();

    expect(getReportedStates().at(-1)).toBe('uploaded');
  });

  it('resumes on reconnection', async () => {
    await setOnline(false);
    await setOnline(true);

    expect(getReportedStates().at(-1)).toBe('uploaded');
  });
});

it('finishes under the same id after a restart during the transfer', async () => {
  holdTransfers();
  await startApp();
  await queuePhotos();
  services.fileUploader.put.mockResolvedValue(200);

  await restartApp();

  expect(new Set(getUploadUrlRequests().map(({ id }) => id)).size).toBe(1);
  expect(getReportedStates()).toEqual(['uploaded']);
});

it('does not send the file again after a restart that precedes the report', async () => {
  mockApi.onPatch(/^\/media\/(?!upload-url)/).networkError();
  await startApp();
  await queuePhotos();
  mockUploadApi();

  await restartApp();

  expect(services.fileUploader.put).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

it('skips the transfer when the server already has the file', async () => {
  mockApi.onPost('/media/upload-url').reply(201, { upload_url: null, headers: {} });
  await startApp();

  await queuePhotos();

  expect(services.fileUploader.put).not.toHaveBeenCalled();
  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

it('sends the file again when the server has lost it', async () => {
  mockApi.resetHandlers();
  mockApi.onPatch().replyOnce(404);
  mockUploadApi();
  await startApp();

  await queuePhotos();

  expect(services.fileUploader.put).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

it('shows why the server rejected a file, and offers no retry', async () => {
  const message = 'This file is damaged or incomplete.';
  mockUploadApi({ upload_state: 'failed', failure_code: 'damaged_file', failure_message: message });
  await startApp();

  await queuePhotos();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

it('shows a refusal without repeating the request', async () => {
  refuseUploadUrl(400, 'media_limit_reached', 'A listing can have up to 40 photos.');
  await startApp();

  await queuePhotos();
  await advanceTime(ALL_RETRIES_MS);

  expect(screen.getByText('A listing can have up to 40 photos.')).toBeOnTheScreen();
  expect(getUploadUrlRequests()).toHaveLength(1);
});

it('continues with the other photos when one cannot be read', async () => {
  services.mediaPicker.resizeImage.mockRejectedValueOnce(new Error('Unsupported format'));
  await startApp();

  await queuePhotos(2);

  expect(screen.getByText(/couldn’t read or save this file/)).toBeOnTheScreen();
  expect(getUploadUrlRequests()).toMatchObject([{ order: 1 }]);
});

it('discards the uploads of a listing that was sold meanwhile', async () => {
  refuseUploadUrl(409, 'listing_sold');
  await startApp();

  await queuePhotos();

  expect(screen.getByText('Idle')).toBeOnTheScreen();
  expect(await services.fileStorage.listNames()).toEqual([]);
});

it('cancels the transfer and deletes the file of a discarded upload', async () => {
  const transfers = holdTransfers();
  await startApp();
  await queuePhotos();

  act(() => discardListingUploads(LISTING_ID));
  await advanceTime();

  expect(transfers[0]?.signal.aborted).toBe(true);
  expect(await services.fileStorage.listNames()).toEqual([]);
});

it('recovers a photo taken while Android killed the app', async () => {
  await startApp();
  act(() => setPickDestination({ ...photoDestination, order: 4 }));
  services.mediaPicker.recoverInterruptedPick.mockResolvedValue(createPickedFiles(1));

  await restartApp();

  expect(getUploadUrlRequests()).toMatchObject([{ listing_id: LISTING_ID, order: 4 }]);
});

it('keeps the files for their owner when the session cannot be read', async () => {
  holdTransfers();
  await startApp();
  await queuePhotos();
  killApp();

  await renderWithProviders(<BatchProgress />, { services: { fileStorage: services.fileStorage } });
  await advanceTime();

  expect(screen.getByText('Batch 0/1')).toBeOnTheScreen();
  expect(await services.fileStorage.listNames()).toHaveLength(1);
});

it('deletes files that no upload refers to at launch', async () => {
  await services.fileStorage.save('orphan.jpg', 'file:///cache/0');

  await startApp();

  expect(await services.fileStorage.listNames()).toEqual([]);
});
