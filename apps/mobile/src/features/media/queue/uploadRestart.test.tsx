import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { useActivityStore } from './activityStore';
import { clearUploads, setPickDestination } from './uploadStore';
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
import {
  advanceTime,
  BatchProgress,
  PHOTO_DESTINATION,
  queuePhotos,
  renderUploads,
  stallTransfers,
} from '../../../testing/uploadQueue';

let services: FakeServices;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  mockUploadApi();
});

afterEach(() => jest.useRealTimers());

/** Keeps only what a killed app leaves behind: its stored data and its files. */
async function restartApp() {
  killApp();
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  clearUploads();
  useActivityStore.setState({}, true);
  await AsyncStorage.multiSet(storedEntries as [string, string][]);
  await renderUploads(services);
}

it('finishes under the same id after a restart during the transfer', async () => {
  stallTransfers(services);
  await renderUploads(services);
  await queuePhotos();
  services.fileUploader.put.mockResolvedValue(200);

  await restartApp();

  expect(new Set(getUploadUrlRequests().map(({ id }) => id)).size).toBe(1);
  expect(getReportedStates()).toEqual(['uploaded']);
});

it('does not send the file again after a restart that precedes the report', async () => {
  mockApi.onPatch(/^\/media\/(?!upload-url)/).networkError();
  await renderUploads(services);
  await queuePhotos();
  mockUploadApi();

  await restartApp();

  expect(services.fileUploader.put).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Idle')).toBeOnTheScreen();
});

it('recovers a photo taken while Android killed the app', async () => {
  await renderUploads(services);
  act(() => setPickDestination({ ...PHOTO_DESTINATION, order: 4 }));
  services.mediaPicker.recoverInterruptedPick.mockResolvedValue(createPickedFiles(1));

  await restartApp();

  expect(getUploadUrlRequests()).toMatchObject([{ listing_id: LISTING_ID, order: 4 }]);
});

it('keeps the files for their owner when the session cannot be read', async () => {
  stallTransfers(services);
  await renderUploads(services);
  await queuePhotos();
  killApp();

  await renderWithProviders(<BatchProgress />, { services: { fileStorage: services.fileStorage } });
  await advanceTime();

  expect(screen.getByText('Batch 0/1')).toBeOnTheScreen();
  expect(await services.fileStorage.listNames()).toHaveLength(1);
});

it('deletes files that no upload refers to at launch', async () => {
  await services.fileStorage.save('orphan.jpg', 'file:///cache/0');

  await renderUploads(services);

  expect(await services.fileStorage.listNames()).toEqual([]);
});
