import { File, type UploadOptions, UploadType } from 'expo-file-system';

import { expoFileUploader } from './fileUploader';

const request = {
  fileUri: 'file:///documents/uploads/a.mp4',
  url: 'https://staging.haulyard.test/uploads/a',
  headers: { 'Content-Type': 'video/mp4' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

function mockUpload(status: number) {
  return jest
    .spyOn(File.prototype, 'upload')
    .mockImplementation(async (_url: string, options?: UploadOptions) => {
      options?.onProgress?.({ bytesSent: 250, totalBytes: 1000 });
      return { status, body: '', headers: {} };
    });
}

it('sends the file as the raw body of a PUT', async () => {
  const upload = mockUpload(200);

  await expoFileUploader.put(request);

  expect(upload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      headers: request.headers,
      signal: request.signal,
    }),
  );
});

it('reports progress as a fraction', async () => {
  mockUpload(200);

  await expoFileUploader.put(request);

  expect(request.onProgress).toHaveBeenCalledWith(0.25);
});

it('resolves to the status of a refusal', async () => {
  mockUpload(403);

  expect(await expoFileUploader.put(request)).toBe(403);
});
