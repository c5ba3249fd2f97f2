import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { expoMediaPicker } from './mediaPicker';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const videoAsset = { uri: 'file:///cache/a.mov', width: 1920, height: 1080, duration: 12_500 };

function mockCameraPermission(granted: boolean) {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
}

function mockUprightImage(width: number, height: number) {
  const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/resized.jpg' });
  const release = jest.fn();
  const context = {
    resize: jest.fn().mockReturnThis(),
    renderAsync: async () => ({ width, height, saveAsync, release }),
    release,
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { resize: context.resize, saveAsync, release };
}

const resizePhoto = () =>
  expoMediaPicker.resizeImage('file:///cache/a.heic', { maxLongEdge: 2048, format: 'jpeg' });

describe('pick', () => {
  it('opens the library for several photos without asking for a permission', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    const result = await expoMediaPicker.pick({ type: 'photo', source: 'library', maxCount: 12 });

    expect(result).toEqual({ status: 'picked', files: [] });
    expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: 12,
      }),
    );
  });

  it('does not open the camera when its permission is refused', async () => {
    mockCameraPermission(false);

    const result = await expoMediaPicker.pick({ type: 'photo', source: 'camera', maxCount: 1 });

    expect(result).toEqual({ status: 'denied' });
    expect(launchCameraAsync).not.toHaveBeenCalled();
  });

  it('limits a recording and reports its duration in seconds', async () => {
    mockCameraPermission(true);
    jest.mocked(launchCameraAsync).mockResolvedValue({ canceled: false, assets: [videoAsset] });

    const result = await expoMediaPicker.pick({
      type: 'video',
      source: 'camera',
      maxCount: 1,
      maxDurationSeconds: 60,
    });

    expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'videos', videoMaxDuration: 60 });
    expect(result).toMatchObject({ files: [{ uri: videoAsset.uri, durationSeconds: 12.5 }] });
  });
});

describe('recoverInterruptedPick', () => {
  it.each([
    ['no pending result', null, 0],
    ['an error result', { code: 'ERR_FAILED', message: 'Failed to read the file' }, 0],
    ['a finished pick', { canceled: false as const, assets: [videoAsset] }, 1],
  ])('handles %s', async (_name, pendingResult, expectedCount) => {
    jest.mocked(getPendingResultAsync).mockResolvedValue(pendingResult);

    expect(await expoMediaPicker.recoverInterruptedPick()).toHaveLength(expectedCount);
  });
});

describe('resizeImage', () => {
  it.each([
    [4032, 3024, { width: 2048, height: 1536 }],
    [3024, 4032, { width: 1536, height: 2048 }],
    [800, 600, { width: 800, height: 600 }],
  ])('fits an upright %i x %i image within the long edge', async (width, height, expectedSize) => {
    const { resize, saveAsync } = mockUprightImage(width, height);

    expect(await resizePhoto()).toBe('file:///cache/resized.jpg');
    expect(resize).toHaveBeenCalledWith(expectedSize);
    expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('releases its native bitmaps when saving fails', async () => {
    const { saveAsync, release } = mockUprightImage(4032, 3024);
    saveAsync.mockRejectedValue(new Error('No space left on device'));

    await expect(resizePhoto()).rejects.toThrow('No space left');
    expect(release).toHaveBeenCalledTimes(3);
  });
});
