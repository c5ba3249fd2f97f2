import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { expoDocuments } from './documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function mockPickedFile() {
  const file = new File(Paths.cache, 'picked.csv');
  file.create({ overwrite: true });
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: 'stock.csv', size: 12, mimeType: 'text/csv', lastModified: 0 }],
  });
  return file;
}

it('describes the picked file as a React Native form part', async () => {
  const { uri } = mockPickedFile();

  const document = await expoDocuments.pick();

  expect(document?.formPart).toEqual({ uri, name: 'stock.csv', type: 'text/csv' });
});

it('deletes the temporary copy on release', async () => {
  const file = mockPickedFile();

  (await expoDocuments.pick())?.release();

  expect(file.exists).toBe(false);
});

it('resolves to null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await expoDocuments.pick()).toBeNull();
});

it('shares a file that holds the content', async () => {
  const content = new Uint8Array([83, 116, 111, 99, 107]);

  await expoDocuments.share({ name: 'stock.csv', mimeType: 'text/csv', content });

  const file = new File(Paths.cache, 'stock.csv');
  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'text/csv' });
  expect(await file.text()).toBe('Stock');
});
