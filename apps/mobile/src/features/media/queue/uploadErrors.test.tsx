import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, type FakeServices } from '../../../testing/fakeServices';
import {
  getReportedStates,
  getUploadUrlRequests,
  mockUploadApi,
} from '../../../testing/mediaFixtures';
import { createClientError, mockApi } from '../../../testing/mockApi';
import { advanceTime, queuePhotos, renderUploads, setOnline } from '../../../testing/uploadQueue';

const ALL_RETRIES_MS = 10 * 60_000;

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  mockUploadApi();
});

afterEach(() => jest.useRealTimers());

function refuseUploadUrl(status: number, code: string, detail?: string) {
  mockApi.onPost('/media/upload-url').reply(status, createClientError(code, detail));
}

it('asks for a fresh URL for the same item when one has expired', async () => {
  services.fileUploader.put.mockResolvedValueOnce(403);
  await renderUploads(services);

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
    await renderUploads(services);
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
    await setOnline(services, false);
    await setOnline(services, true);

    expect(getReportedStates().at(-1)).toBe('uploaded');
  });
});

it('sends the file again when the server has lost it', async () => {
  mockApi.resetHandlers();
  mockApi.onPatch().replyOnce(404);
  mockUploadApi();
  await renderUploads(services);

  await queuePhotos();

  expect(services.fileUploader.put).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

it('shows why the server rejected a file, and offers no retry', async () => {
  const message = 'This file is damaged or incomplete.';
  mockUploadApi({ upload_state: 'failed', failure_code: 'damaged_file', failure_message: message });
  await renderUploads(services);

  await queuePhotos();

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).not.toBeOnTheScreen();
});

it('shows a refusal without repeating the request', async () => {
  refuseUploadUrl(400, 'media_limit_reached', 'A listing can have up to 40 photos.');
  await renderUploads(services);

  await queuePhotos();
  await advanceTime(ALL_RETRIES_MS);

  expect(screen.getByText('A listing can have up to 40 photos.')).toBeOnTheScreen();
  expect(getUploadUrlRequests()).toHaveLength(1);
});

it('continues with the other photos when one cannot be read', async () => {
  services.mediaPicker.resizeImage.mockRejectedValueOnce(new Error('Unsupported format'));
  await renderUploads(services);

  await queuePhotos(2);

  expect(screen.getByText(/couldn’t read or save this file/)).toBeOnTheScreen();
  expect(getUploadUrlRequests()).toMatchObject([{ order: 1 }]);
});

it('discards the uploads of a listing that was sold meanwhile', async () => {
  refuseUploadUrl(409, 'listing_sold');
  await renderUploads(services);

  await queuePhotos();

  expect(screen.getByText('Idle')).toBeOnTheScreen();
  expect(await services.fileStorage.listNames()).toEqual([]);
});
