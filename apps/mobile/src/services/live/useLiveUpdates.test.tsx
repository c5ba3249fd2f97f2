import { act, screen, waitFor } from '@testing-library/react-native';

import { Text } from '../../components/ui/Text';
import { useProfile } from '../../features/account/queries';
import { createProfile, createTokenPair } from '../../testing/accounts';
import { mockApi } from '../../testing/mockApi';
import {
  getLatestSocket,
  MockSocket,
  publishChange,
  sendServerMessage,
} from '../../testing/mockSocket';
import { renderWithProviders } from '../../testing/renderWithProviders';

function ProfileName() {
  return <Text>{useProfile().data?.name}</Text>;
}

async function renderThenRenameOnServer() {
  await renderWithProviders(<ProfileName />, { signedInAs: createProfile({ name: 'Old name' }) });
  await screen.findByText('Old name');
  mockApi.onGet('/me').reply(200, createProfile({ name: 'New name' }));
}

it('opens no socket for a guest', async () => {
  await renderWithProviders(<ProfileName />);

  expect(MockSocket.instances).toEqual([]);
});

it('sends the token in the first message and not in the URL', async () => {
  await renderThenRenameOnServer();
  const socket = getLatestSocket();

  socket.onopen?.();

  expect(socket.url).toBe('wss://haulyard.test/api/v1/live');
  expect(socket.send).toHaveBeenCalledWith('{"access_token":"stored-access"}');
});

it('refetches a query when its topic changes', async () => {
  await renderThenRenameOnServer();

  await publishChange('profile');

  expect(await screen.findByText('New name')).toBeOnTheScreen();
});

it('leaves a query alone when another topic changes', async () => {
  await renderThenRenameOnServer();
  mockApi.resetHistory();

  await publishChange('other');

  expect(mockApi.history.get).toEqual([]);
});

it('refetches on connection, for the changes that it missed', async () => {
  await renderThenRenameOnServer();

  await sendServerMessage({ type: 'ready' });

  expect(await screen.findByText('New name')).toBeOnTheScreen();
});

it('reconnects with a new token after the server closes at token expiry', async () => {
  const tokens = createTokenPair();
  mockApi.onPost('/auth/refresh').reply(200, tokens);
  await renderThenRenameOnServer();

  await act(async () => getLatestSocket().onclose?.({ code: 4401 }));

  await waitFor(() => expect(MockSocket.instances).toHaveLength(2));
  getLatestSocket().onopen?.();
  expect(getLatestSocket().send).toHaveBeenCalledWith(expect.stringContaining(tokens.access_token));
});
