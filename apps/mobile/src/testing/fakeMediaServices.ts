import type { FileStorage } from '../services/device/fileStorage';
import type { FileUploader } from '../services/device/fileUploader';
import type { MediaPicker } from '../services/device/mediaPicker';

const FILE_SIZE_BYTES = 1000;

/** A picker that the user cancels, storage in memory, and an uploader that succeeds. */
export function createFakeMediaServices() {
  const storedNames = new Set<string>();
  return {
    mediaPicker: jest.mocked<MediaPicker>({
      pick: jest.fn().mockResolvedValue({ status: 'picked', files: [] }),
      recoverInterruptedPick: jest.fn().mockResolvedValue([]),
      resizeImage: jest.fn(async (uri) => `${uri}.resized`),
    }),
    fileStorage: jest.mocked<FileStorage>({
      save: jest.fn(async (name) => void storedNames.add(name)),
      getUri: jest.fn(async (name) => (storedNames.has(name) ? `file:///stored/${name}` : null)),
      listNames: jest.fn(async () => [...storedNames]),
      remove: jest.fn(async (name) => void storedNames.delete(name)),
      getSize: jest.fn().mockResolvedValue(FILE_SIZE_BYTES),
    }),
    fileUploader: jest.mocked<FileUploader>({ put: jest.fn().mockResolvedValue(200) }),
  };
}
