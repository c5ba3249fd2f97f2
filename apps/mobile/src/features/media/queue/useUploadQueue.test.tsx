import { act, screen } from '@testing-library/react-native';

import { discardListingUploads } from './uploadStore';
import { enqueueRequest } from '../../../services/outbox/outbox';
import { createFakeServices, type FakeServices } from '../../../testing/fakeServices';
import {
  getReportedStates,
  getUploadUrlRequests,
  LISTING_ID,
  mockUploadApi,
} from '../../../testing/mediaFixtures';
import { mockApi } from '../../../testing/mockApi';
import {
  advanceTime,
  queuePhotos,
  renderUploads,
  setOnline,
  stallTransfers,
} from '../../../testing/uploadQueue';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  mockUploadApi();
});

afterEach(() => jest.useRealTimers());

it('resizes a photo to a JPEG of 2048 px', async () => {
  await renderUploads(services);

  await queuePhotos();

  expect(services.mediaPicker.resizeImage).toHaveBeenCalledWith('file:///cache/0', {
    maxLongEdge: 2048,
    format: 'jpeg',
  });
});

it('sends a photo and reports it as uploaded', async () => {
  await renderUploads(services);

  await queuePhotos();

  expect(getUploadUrlRequests()).toMatchObject([
    { listing_id: LISTING_ID, type: 'photo', content_type: 'image/jpeg', size_bytes: 1000 },
  ]);
  expect(getReportedStates()).toEqual(['uploaded']);
});

it('deletes the file of a finished upload', async () => {
  await renderUploads(services);

  await queuePhotos();

  expect(services.fileStorage.save).toHaveBeenCalledTimes(1);
  expect(await services.fileStorage.listNames()).toEqual([]);
});

it('sends three files at a time', async () => {
  const transfers = stallTransfers(services);
  await renderUploads(services);

  await queuePhotos(5);
  expect(transfers).toHaveLength(3);
  transfers[0]?.finish();
  await advanceTime();

  expect(transfers).toHaveLength(4);
  expect(screen.getByText('Batch 1/5')).toBeOnTheScreen();
});

it('shows the progress of each file', async () => {
  const transfers = stallTransfers(services);
  await renderUploads(services);
  await queuePhotos(2);

  act(() => transfers[1]?.onProgress(0.645));

  expect(screen.getByText('Uploading 0%')).toBeOnTheScreen();
  expect(screen.getByText('Uploading 64%')).toBeOnTheScreen();
});

it('stores photos offline and sends them on reconnection', async () => {
  await renderUploads(services);
  await setOnline(services, false);

  await queuePhotos();
  expect(screen.getByText('Waiting for signal')).toBeOnTheScreen();
  expect(await services.fileStorage.listNames()).toHaveLength(1);
  expect(getUploadUrlRequests()).toEqual([]);
  await setOnline(services, true);

  expect(getReportedStates()).toEqual(['uploaded']);
});

it('waits until the outbox has created the draft', async () => {
  mockApi.onPost('/me/listings').networkError();
  await renderUploads(services);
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

it('skips the transfer when the server already has the file', async () => {
  mockApi.onPost('/media/upload-url').reply(201, { upload_url: null, headers: {} });
  await renderUploads(services);

  await queuePhotos();

  expect(services.fileUploader.put).not.toHaveBeenCalled();
  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

it('cancels the transfer and deletes the file of a discarded upload', async () => {
  const transfers = stallTransfers(services);
  await renderUploads(services);
  await queuePhotos();

  act(() => discardListingUploads(LISTING_ID));
  await advanceTime();

  expect(transfers[0]?.signal.aborted).toBe(true);
  expect(await services.fileStorage.listNames()).toEqual([]);
});
