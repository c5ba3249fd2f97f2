/// <reference lib="dom.asynciterable" />
import type { FileStorage } from '../../src/services/device/fileStorage';

/** The origin private file system, which survives a reload. */
const getDirectory = () => navigator.storage.getDirectory();
const readBlob = async (uri: string) => (await fetch(uri)).blob();

export const browserFileStorage: FileStorage = {
  async save(name, sourceUri) {
    const content = await readBlob(sourceUri);
    const handle = await (await getDirectory()).getFileHandle(name, { create: true });
    await content.stream().pipeTo(await handle.createWritable());
  },

  async getUri(name) {
    if (!(await this.listNames()).includes(name)) return null;
    const handle = await (await getDirectory()).getFileHandle(name);
    return URL.createObjectURL(await handle.getFile());
  },

  async listNames() {
    const names = [];
    for await (const name of (await getDirectory()).keys()) names.push(name);
    return names;
  },

  async remove(name) {
    if ((await this.listNames()).includes(name)) await (await getDirectory()).removeEntry(name);
  },

  async getSize(uri) {
    return (await readBlob(uri)).size;
  },
};
