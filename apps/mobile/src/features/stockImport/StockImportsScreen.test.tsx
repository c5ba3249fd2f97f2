import { screen, waitFor } from '@testing-library/react-native';

import type { PickedDocument } from '../../services/device/documents';
import { createDealerProfile, createProfile } from '../../testing/accounts';
import { createPage, createValidationError, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createStockImport } from '../../testing/stockImportFactory';

async function renderImports() {
  mockApi.onGet('/me/stock-imports').reply(200, createPage([]));
  const { user, services } = await renderWithProviders(
    { name: 'StockImports' },
    { signedInAs: createDealerProfile() },
  );
  const press = async (name: string | RegExp) =>
    user.press(await screen.findByRole('button', { name }));
  const chooseFile = async (overrides: Partial<PickedDocument> = {}) => {
    const document = {
      name: 'stock.csv',
      sizeBytes: 100,
      formPart: new Blob(),
      release: jest.fn(),
    };
    services.documents.pick.mockResolvedValue({ ...document, ...overrides });
    await press('Choose a file');
    return document;
  };
  return { services, press, chooseFile };
}

it('opens the preview of the chosen file', async () => {
  mockApi.onPost('/me/stock-imports').reply(201, createStockImport());
  const { chooseFile } = await renderImports();

  await chooseFile();

  expect(await screen.findByRole('button', { name: 'Import 3 changes' })).toBeOnTheScreen();
});

it('shows why the server refused a file, and deletes its copy', async () => {
  const message = 'This file has column names but no stock below them.';
  mockApi.onPost('/me/stock-imports').reply(400, createValidationError({ file: message }));
  const { chooseFile } = await renderImports();

  const document = await chooseFile();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(document.release).toHaveBeenCalled();
});

it('refuses a file over 20 MB without sending it', async () => {
  const { chooseFile } = await renderImports();

  await chooseFile({ sizeBytes: 21 * 2 ** 20 });

  expect(await screen.findByText(/This file is over 20 MB/)).toBeOnTheScreen();
  expect(mockApi.history.post.filter(({ url }) => url === '/me/stock-imports')).toEqual([]);
});

it('shares the export with its bytes unchanged', async () => {
  const content = new Uint8Array([0xef, 0xbb, 0xbf, 0x41]);
  mockApi.onGet('/me/stock-export').reply(() => [200, content.buffer]);
  const { services, press } = await renderImports();

  await press(/^Export your stock/);

  await waitFor(() =>
    expect(services.documents.share).toHaveBeenCalledWith({
      name: 'haulyard-stock.csv',
      mimeType: 'text/csv',
      content,
    }),
  );
});

it('offers a dealer profile to a user without one', async () => {
  await renderWithProviders({ name: 'StockImports' }, { signedInAs: createProfile() });

  expect(await screen.findByRole('button', { name: 'Set up a dealer profile' })).toBeOnTheScreen();
});
