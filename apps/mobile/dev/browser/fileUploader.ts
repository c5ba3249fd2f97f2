import axios from 'axios';

import type { FileUploader } from '../../src/services/device/fileUploader';

export const browserFileUploader: FileUploader = {
  async put({ fileUri, url, headers, signal, onProgress }) {
    const content = await (await fetch(fileUri)).blob();
    const { status } = await axios.put(url, content, {
      headers,
      signal,
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return status;
  },
};
