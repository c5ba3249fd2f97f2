import { File, Paths } from 'expo-file-system';

import { expoFileStorage } from './fileStorage';

function writeCacheFile(content: string): File {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

async function readStoredFile(name: string) {
  const uri = await expoFileStorage.getUri(name);
  return uri && new File(uri).text();
}

it('keeps a saved file after the system purges the cache', async () => {
  const pickedFile = writeCacheFile('photo');

  await expoFileStorage.save('a.jpg', pickedFile.uri);
  pickedFile.delete();

  expect(await readStoredFile('a.jpg')).toBe('photo');
  expect(await expoFileStorage.listNames()).toContain('a.jpg');
});

it('replaces the file that an interrupted save left', async () => {
  await expoFileStorage.save('b.jpg', writeCacheFile('pho').uri);

  await expoFileStorage.save('b.jpg', writeCacheFile('photo').uri);

  expect(await readStoredFile('b.jpg')).toBe('photo');
});

it('removes a file, and accepts removing it again', async () => {
  await expoFileStorage.save('c.jpg', writeCacheFile('photo').uri);

  await expoFileStorage.remove('c.jpg');
  await expoFileStorage.remove('c.jpg');

  expect(await expoFileStorage.getUri('c.jpg')).toBeNull();
});

it('reads the size of a picked file', async () => {
  expect(await expoFileStorage.getSize(writeCacheFile('photo').uri)).toBe(5);
});
