import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from '../../src/services/device/documents';

/** A browser uploads a real File, and downloads what a phone would share. */
export const browserDocuments: Documents = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, formPart: file, release() {} } : null;
  },

  async share({ name, mimeType, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
