import { screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';

import { WatchButton } from './WatchButton';
import { getOutboxEntries } from '../../services/outbox/outbox';
import { acceptSignIn, createProfile } from '../../testing/accounts';
import { createFakeServices } from '../../testing/fakeServices';
import { createListingCard } from '../../testing/listingFactory';
import { mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createItem, itemUrl, listing, serveWatchList } from '../../testing/watchListFixtures';

const getButton = (name: string) => screen.getByRole('button', { name });
const countListRequests = () =>
  mockApi.history.get.filter(({ url }) => url === '/me/watchlist').length;

describe('WatchButton', () => {
  const renderWatchButton = () =>
    renderWithProviders(<WatchButton listing={listing} />, { signedInAs: createProfile() });

  it('fills before the server answers', async () => {
    serveWatchList([]);
    mockApi.onPut(itemUrl).reply(() => new Promise(() => {}));
    const { user } = await renderWatchButton();

    await user.press(getButton('Watch 2019 Kenworth T909'));

    expect(getButton('Stop watching 2019 Kenworth T909')).toBeOnTheScreen();
  });

  it('does not render another listing’s button', async () => {
    serveWatchList([]);
    mockApi.onPut(itemUrl).reply(200, createItem());
    const recordRender = jest.fn();
    const { user, queryClient } = await renderWithProviders(
      <>
        <WatchButton listing={listing} />
        <Profiler id="other" onRender={recordRender}>
          <WatchButton listing={createListingCard({ title: 'Other' })} />
        </Profiler>
      </>,
      { signedInAs: createProfile() },
    );
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    await user.press(getButton('Watch 2019 Kenworth T909'));
    await waitFor(() => expect(getOutboxEntries()).toEqual([]));
    mockApi.onDelete(itemUrl).reply(204);
    recordRender.mockClear();

    await user.press(getButton('Stop watching 2019 Kenworth T909'));

    await waitFor(() => expect(queryClient.isFetching() + getOutboxEntries().length).toBe(0));
    expect(recordRender).not.toHaveBeenCalled();
  });

  it('applies the response without fetching the list again', async () => {
    serveWatchList([]);
    mockApi.onPut(itemUrl).reply(200, createItem());
    const { user, queryClient } = await renderWatchButton();
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    await user.press(getButton('Watch 2019 Kenworth T909'));

    await waitFor(() => expect(queryClient.isFetching() + getOutboxEntries().length).toBe(0));
    expect(countListRequests()).toBe(1);
    expect(getButton('Stop watching 2019 Kenworth T909')).toBeOnTheScreen();
  });

  it.each([
    ['failed', () => mockApi.onGet('/me/watchlist').replyOnce(500)],
    [
      'is still running',
      () => mockApi.onGet('/me/watchlist').replyOnce(() => new Promise(() => {})),
    ],
  ])('fetches the list again when the last fetch %s', async (_name, serveFirstRequest) => {
    serveFirstRequest();
    serveWatchList([createItem()]);
    mockApi.onPut(itemUrl).reply(200, createItem());
    const { user } = await renderWatchButton();

    await user.press(getButton('Watch 2019 Kenworth T909'));

    await waitFor(() => expect(countListRequests()).toBe(2));
  });

  it('watches the listing after a guest signs in', async () => {
    const services = createFakeServices();
    acceptSignIn(services.signInBrowser);
    mockApi.onPut(itemUrl).reply(200, createItem());
    const { user } = await renderWithProviders(<WatchButton listing={listing} />, { services });

    await user.press(getButton('Watch 2019 Kenworth T909'));

    await waitFor(() => expect(mockApi.history.put).toMatchObject([{ url: itemUrl }]));
  });

  it('empties again and says so when the server refuses', async () => {
    serveWatchList([]);
    mockApi.onPut(itemUrl).reply(409);
    const { user } = await renderWatchButton();

    await user.press(getButton('Watch 2019 Kenworth T909'));

    expect(await screen.findByText('Not saved: Watch 2019 Kenworth T909')).toBeOnTheScreen();
    expect(getButton('Watch 2019 Kenworth T909')).toBeOnTheScreen();
  });
});
