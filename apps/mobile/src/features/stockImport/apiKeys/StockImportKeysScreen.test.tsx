import { screen, waitFor } from '@testing-library/react-native';

import { createDealerProfile } from '../../../testing/accounts';
import { createPage, mockApi } from '../../../testing/mockApi';
import { renderWithProviders } from '../../../testing/renderWithProviders';

const KEYS_URL = '/me/stock-import-keys';
const KEY = { id: 'key-1', name: 'Office PC', prefix: 'hyk_abc123', last_used_at: null };
const SECRET = 'hyk_abc123-secret';

async function renderKeys() {
  mockApi.onGet(KEYS_URL).reply(200, createPage([KEY]));
  const { user } = await renderWithProviders(
    { name: 'StockImportKeys' },
    { signedInAs: createDealerProfile() },
  );
  const press = async (name: string) => user.press(await screen.findByRole('button', { name }));
  return { user, press };
}

it('shows a new key only until its sheet is closed', async () => {
  mockApi.onPost(KEYS_URL, { name: 'Yard feed' }).reply(201, { key: KEY, secret: SECRET });
  const { user, press } = await renderKeys();

  await press('Create a key');
  await user.paste(screen.getByLabelText('Name'), 'Yard feed');
  await press('Create key');
  expect(await screen.findByText(SECRET)).toBeOnTheScreen();
  await press('Close');
  await press('Create a key');

  expect(screen.queryByText(SECRET)).toBeNull();
});

it('revokes a key after a confirmation', async () => {
  mockApi.onDelete(`${KEYS_URL}/key-1`).reply(204);
  const { press } = await renderKeys();
  await press('Revoke Office PC');
  mockApi.onGet(KEYS_URL).reply(200, createPage([]));

  await press('Revoke key');

  await waitFor(() => expect(mockApi.history.delete).toHaveLength(1));
  expect(await screen.findByText('No keys yet')).toBeOnTheScreen();
});
