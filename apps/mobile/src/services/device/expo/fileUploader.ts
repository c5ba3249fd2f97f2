import { File, UploadType } from 'expo-file-system';

import type { FileUploader } from '../fileUploader';

export const expoFileUploader: FileUploader = {
  // `fetch` would read the whole file into memory (expo#43358).
  async put({ fileUri, url, headers, signal, onProgress }) {
    const { status } = await new File(fileUri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.BINARY_CONTENT,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(totalBytes, 1)),
    });
    return status;
  },
};
