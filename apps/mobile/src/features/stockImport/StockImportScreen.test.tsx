import { screen, waitFor } from '@testing-library/react-native';

import type { StockImport } from './queries';
import { createDealerProfile } from '../../testing/accounts';
import { createPage, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createStockImport } from '../../testing/stockImportFactory';

const IMPORT_URL = '/me/stock-imports/import-1';
const COMMIT_REQUESTED_AT = '2027-01-08T00:01:00Z';
const PRICE_QUESTION = {
  key: 'column:price',
  prompt: 'Which column is the price that buyers should see?',
  options: [
    { value: 'Retail', label: 'Retail, such as 90000' },
    { value: 'Web', label: 'Web, such as 85000' },
  ],
  is_required: true,
  answer: null,
  default: null,
};

async function renderImport(stockImport: StockImport) {
  mockApi.onGet(IMPORT_URL).reply(200, stockImport);
  const { user } = await renderWithProviders(
    { name: 'StockImport', params: { stockImportId: stockImport.id } },
    { signedInAs: createDealerProfile() },
  );
  return async (name: string | RegExp, role = 'button') =>
    user.press(await screen.findByRole(role, { name }));
}

const getSentChanges = () =>
  mockApi.history.patch.filter(({ url }) => url === IMPORT_URL).map(({ data }) => JSON.parse(data));
const getCommitRequests = () => mockApi.history.post.filter(({ url }) => url?.endsWith('/commit'));

it('names the row and cause of each error', async () => {
  const message = 'Price “ask Sales” isn’t an amount or POA.';
  const error = { sheet: '', row: 14, identifier: 'K1051', column: 'Price', value: '', message };

  await renderImport(createStockImport({ row_errors: [error] }));

  expect(await screen.findByText('Row 14 · K1051')).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('allows the commit only once a required question is answered', async () => {
  const answered = createStockImport({ questions: [{ ...PRICE_QUESTION, answer: 'Web' }] });
  mockApi.onPatch(IMPORT_URL).reply(200, answered);
  const press = await renderImport(createStockImport({ questions: [PRICE_QUESTION] }));
  expect(await screen.findByRole('button', { name: 'Answer 1 question first' })).toBeDisabled();

  await press('Web, such as 85000', 'radio');

  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Import 3 changes' })).toBeEnabled(),
  );
  expect(getSentChanges()).toEqual([{ answers: { 'column:price': 'Web' } }]);
});

it('saves a corrected column and returns to the preview', async () => {
  mockApi.onPatch(IMPORT_URL).reply(200, createStockImport());
  const press = await renderImport(createStockImport());

  await press('Change');
  await press(/^Ticket/);
  await press('Price, ex GST', 'radio');
  await press('Save and check again');

  await waitFor(() => expect(screen.queryByText('Match your columns')).toBeNull());
  expect(getSentChanges()).toEqual([{ mapping: { Ticket: 'price_ex_gst' } }]);
});

it('lists the changes of the updated rows', async () => {
  const changes = [{ label: 'Price', before: '$100,000', after: '$90,000' }];
  const row = { position: 0, sheet: '', row: 2, identifier: '1042', title: 'T909', note: '' };
  mockApi
    .onGet(`${IMPORT_URL}/rows`)
    .reply(200, createPage([{ ...row, changes, cell_errors: [] }]));
  const press = await renderImport(createStockImport());

  await press('Updated: 1');

  expect(await screen.findByText('Price: $100,000 → $90,000')).toBeOnTheScreen();
});

it('shows the progress of a commit and then its result', async () => {
  const committing = { commit_requested_at: COMMIT_REQUESTED_AT, summary: { applied_count: 1 } };
  const processingImport = createStockImport({ ...committing, status: 'processing' });
  mockApi.onPost(`${IMPORT_URL}/commit`).reply(() => {
    mockApi.onGet(IMPORT_URL).reply(200, processingImport);
    return [200, processingImport];
  });
  const press = await renderImport(createStockImport());

  await press('Import 3 changes');
  expect(await screen.findByText('33%')).toBeOnTheScreen();
  mockApi.onGet(IMPORT_URL).reply(200, createStockImport({ ...committing, status: 'committed' }));

  expect(await screen.findByText('Import complete', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it('commits nothing when the removal of missing stock is cancelled', async () => {
  const press = await renderImport(
    createStockImport({ remove_missing: true, summary: { missing_count: 4 } }),
  );

  await press('Import 7 changes');
  expect(await screen.findByText('Remove 4 listings?')).toBeOnTheScreen();
  await press('Cancel');

  expect(getCommitRequests()).toEqual([]);
});

it('keeps the preview when the commit cannot be sent', async () => {
  mockApi.onPost(`${IMPORT_URL}/commit`).networkError();
  const press = await renderImport(createStockImport());

  await press('Import 3 changes');

  expect(await screen.findByText(/We can’t reach Haulyard/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 3 changes' })).toBeOnTheScreen();
});
