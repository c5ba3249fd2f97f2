import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';

import { MediaStep } from './MediaStep';
import type { Schema } from '../../services/api/types';
import { createProfile } from '../../testing/accounts';
import { createFakeConnectivity } from '../../testing/fakeServices';
import {
  createMedia,
  createPickedFiles,
  getUploadUrlRequests,
  LISTING_ID,
  mockUploadApi,
} from '../../testing/mediaFixtures';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

const MEGABYTE = 1024 * 1024;

// The list renders its rows in batches, on a timer that would otherwise fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createPhotos(count: number) {
  return Array.from({ length: count }, (_, order) => createMedia(`photo-${order}`, { order }));
}

/** Renders offline, so that what the user does stays queued until `reconnect`. */
async function renderStep(
  media: Schema<'Media'>[],
  props: { isListingActive?: boolean; unloadedPhotoCount?: number } = {},
) {
  mockUploadApi();
  mockApi.onPut().reply(204);
  mockApi.onDelete().reply(204);
  const connectivity = createFakeConnectivity(false);
  const { user, services } = await renderWithProviders(
    <MediaStep listingId={LISTING_ID} media={media} isListingActive={false} {...props} />,
    { services: { connectivity }, signedInAs: createProfile() },
  );
  return {
    ...services,
    press: (name: string) => user.press(screen.getByRole('button', { name })),
    reconnect: () => act(async () => connectivity.setOnline(true)),
  };
}

const getSentPhotoOrders = () => mockApi.history.put.map(({ data }) => JSON.parse(data).photo_ids);

describe('adding', () => {
  it('asks for nothing until a button is pressed', async () => {
    const { mediaPicker } = await renderStep([]);

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
    expect(mediaPicker.pick).not.toHaveBeenCalled();
  });

  it('lists library photos after the existing ones', async () => {
    const { mediaPicker, press } = await renderStep(createPhotos(1));
    mediaPicker.pick.mockResolvedValue({ status: 'picked', files: createPickedFiles(2) });

    await press('Library');

    expect(await screen.findAllByText('Waiting for signal')).toHaveLength(2);
    expect(screen.getByText('3 of 40')).toBeOnTheScreen();
    expect(screen.getAllByTestId('photo-row')[0]).toHaveTextContent(/Cover/);
  });

  it('puts a new photo after those that have not loaded', async () => {
    const { mediaPicker, press, reconnect } = await renderStep([], { unloadedPhotoCount: 12 });
    mediaPicker.pick.mockResolvedValue({ status: 'picked', files: createPickedFiles(1) });

    await press('Camera');
    await reconnect();

    expect(screen.queryByText('Cover')).not.toBeOnTheScreen();
    await waitFor(() => expect(getUploadUrlRequests()[0]?.order).toBeGreaterThan(12));
  });

  it('keeps only as many photos as fit', async () => {
    const { mediaPicker, press } = await renderStep(createPhotos(38));
    mediaPicker.pick.mockResolvedValue({ status: 'picked', files: createPickedFiles(3) });

    await press('Library');

    expect(mediaPicker.pick).toHaveBeenCalledWith(expect.objectContaining({ maxCount: 2 }));
    expect(await screen.findByText(/so we added the first 2/)).toBeOnTheScreen();
    expect(screen.getByText('40 of 40')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Library' })).not.toBeOnTheScreen();
  });

  it('leads to the settings when camera access is refused', async () => {
    const { mediaPicker, linkOpener, press } = await renderStep([]);
    mediaPicker.pick.mockResolvedValue({ status: 'denied' });

    await press('Camera');
    await screen.findByText(/Camera access is off/);
    await press('Settings');

    expect(linkOpener.openSettings).toHaveBeenCalled();
  });

  it.each([
    [61, MEGABYTE, /longer than 60 seconds/],
    [30, 200 * MEGABYTE + 1, /over 200 MB/],
  ])(
    'refuses a video of %i s and %i bytes',
    async (durationSeconds, sizeBytes, expectedMessage) => {
      const { mediaPicker, fileStorage, press } = await renderStep([]);
      const files = createPickedFiles(1, durationSeconds);
      mediaPicker.pick.mockResolvedValue({ status: 'picked', files });
      fileStorage.getSize.mockResolvedValue(sizeBytes);

      await press('Choose a video');

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
      expect(screen.getByText('0 of 3')).toBeOnTheScreen();
    },
  );

  it('stores a video at the limits without resizing it', async () => {
    const { mediaPicker, fileStorage, press } = await renderStep([]);
    mediaPicker.pick.mockResolvedValue({ status: 'picked', files: createPickedFiles(1, 60.03) });
    fileStorage.getSize.mockResolvedValue(200 * MEGABYTE);

    await press('Record a video');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
    expect(fileStorage.save).toHaveBeenCalledWith(expect.stringMatching(/mp4$/), 'file:///cache/0');
  });
});

describe('reordering', () => {
  it('sends the order that a drag produced', async () => {
    const { reconnect } = await renderStep(createPhotos(3));

    fireEvent(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from: 0, to: 2 });
    await reconnect();

    await waitFor(() => expect(getSentPhotoOrders()).toEqual([['photo-1', 'photo-2', 'photo-0']]));
  });

  it('makes a photo that is still on the device the cover, without a drag', async () => {
    const { mediaPicker, press, reconnect } = await renderStep(createPhotos(1));
    mediaPicker.pick.mockResolvedValue({ status: 'picked', files: createPickedFiles(1) });
    await press('Camera');
    await screen.findByText('Waiting for signal');

    await press('Move photo 2');
    await press('Make it the cover');

    expect(screen.getAllByTestId('photo-row')[0]).toHaveTextContent(/Cover.*Waiting for signal/);
    await reconnect();
    await waitFor(() => expect(getUploadUrlRequests()).toMatchObject([{ order: 0 }]));
    expect(getSentPhotoOrders()).toEqual([[getUploadUrlRequests()[0]?.id, 'photo-0']]);
  });

  it('skips a failed photo for the cover', async () => {
    const failedPhoto = createMedia('failed', { upload_state: 'failed', order: -1 });
    await renderStep([failedPhoto, ...createPhotos(1)]);

    expect(within(screen.getAllByTestId('photo-row')[1]!).getByText('Cover')).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  it('hides the photo at once and tells the server on reconnection', async () => {
    const { press, reconnect } = await renderStep(createPhotos(2));

    await press('Delete photo 2');
    await press('Delete');

    expect(screen.getByText('1 of 40')).toBeOnTheScreen();
    await reconnect();
    await waitFor(() => expect(mockApi.history.delete).toMatchObject([{ url: '/media/photo-1' }]));
  });

  it('keeps the photo when the user cancels', async () => {
    const { press } = await renderStep(createPhotos(1));

    await press('Delete photo 1');
    await press('Cancel');

    expect(screen.getByText('1 of 40')).toBeOnTheScreen();
  });

  it('keeps the last uploaded photo of a published listing', async () => {
    const pendingPhoto = createMedia('pending', { upload_state: 'pending', order: 1 });
    const { press } = await renderStep([...createPhotos(1), pendingPhoto], {
      isListingActive: true,
    });

    await press('Delete photo 1');

    expect(screen.getByText(/needs at least one photo/)).toBeOnTheScreen();
    expect(screen.getByText('2 of 40')).toBeOnTheScreen();
  });
});
