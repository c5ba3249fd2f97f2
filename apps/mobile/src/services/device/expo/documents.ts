import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Documents } from '../documents';

export const expoDocuments: Documents = {
  async pick() {
    // No type filter: Android providers label CSV files with many different MIME types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const { uri, name, size, mimeType = 'application/octet-stream' } = asset;
    return {
      name,
      sizeBytes: size ?? null,
      // React Native's FormData streams this object from disk, but its type admits only a Blob.
      formPart: { uri, name, type: mimeType } as unknown as Blob,
      release() {
        const file = new File(uri);
        if (file.exists) file.delete();
      },
    };
  },

  async share({ name, mimeType, content }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
