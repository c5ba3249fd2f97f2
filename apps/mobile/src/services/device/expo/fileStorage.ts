import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../fileStorage';

function getDirectory(): Directory {
  const directory = new Directory(Paths.document, 'uploads');
  directory.create({ idempotent: true });
  return directory;
}

export const expoFileStorage: FileStorage = {
  async save(name, sourceUri) {
    await new File(sourceUri).copy(new File(getDirectory(), name), { overwrite: true });
  },

  async getUri(name) {
    const file = new File(getDirectory(), name);
    return file.exists ? file.uri : null;
  },

  async listNames() {
    return getDirectory()
      .list()
      .map((entry) => entry.name);
  },

  async remove(name) {
    const file = new File(getDirectory(), name);
    if (file.exists) file.delete();
  },

  async getSize(uri) {
    return new File(uri).size;
  },
};
