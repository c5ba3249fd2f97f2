import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { syncStoredDetails } from './storedDetails';
import { WatchButton } from './WatchButton';
import { createWatchItem } from './watchItems';
import { createProfile } from '../../testing/accounts';
import { createFakeConnectivity } from '../../testing/fakeServices';
import { killApp } from '../../testing/killApp';
import { createListingCard, createListingDetail } from '../../testing/listingFactory';
import { createPage, getSentBodies, mockApi } from '../../testing/mockApi';
import { publishChange } from '../../testing/mockSocket';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createItem, itemUrl, listing, serveWatchList } from '../../testing/watchListFixtures';

function renderWatchList({ isOnline = true } = {}) {
  return renderWithProviders(
    { name: 'WatchList' },
    { signedInAs: createProfile(), services: { connectivity: createFakeConnectivity(isOnline) } },
  );
}

const getButton = (name: string) => screen.getByRole('button', { name });

describe('WatchListScreen', () => {
  it('offers sign-in to a guest', async () => {
    await renderWithProviders({ name: 'WatchList' });

    expect(screen.getByText('Keep an eye on the good ones')).toBeOnTheScreen();
  });

  it('says what to do when it is empty', async () => {
    serveWatchList([]);

    await renderWatchList();

    expect(await screen.findByRole('button', { name: 'Browse listings' })).toBeOnTheScreen();
  });

  it.each([
    ['dropped', '100000.00', 'Price drop', '$100,000'],
    ['changed', '80000.00', 'Price change', '$80,000'],
    ['changed', null, 'Price change', 'POA'],
  ] as const)(
    'labels a price that %s from %s as "%s"',
    async (price_change, price_at_add, expectedBadge, expectedEarlierPrice) => {
      serveWatchList([createItem({ price_change, price_at_add })]);

      await renderWatchList();

      expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
      expect(screen.getByText(expectedEarlierPrice)).toBeOnTheScreen();
    },
  );

  it.each([
    ['sold', 'Sold'],
    ['removed', 'Removed'],
  ] as const)('labels a %s listing, in place of its price drop', async (status, expectedLabel) => {
    serveWatchList([createItem({ listing: { ...listing, status }, price_change: 'dropped' })]);

    await renderWatchList();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByText('Price drop')).toBeNull();
  });

  it('shows the kilometres and town beside a badge', async () => {
    const usedListing = { ...listing, odometer_km: 773_700 };
    serveWatchList([createItem({ listing: usedListing, price_change: 'dropped' })]);

    await renderWatchList();

    expect(await screen.findByText(/^773,700\skm · Dubbo, NSW/)).toBeOnTheScreen();
  });

  it('reads a sold listing’s status once to a screen reader', async () => {
    serveWatchList([createItem({ listing: { ...listing, status: 'sold' } })]);
    await renderWatchList();

    const row = await screen.findByLabelText(/Sold/);

    expect(row).not.toHaveAccessibleName(/Sold.*Sold/);
  });

  it('searches for the same make and type from a sold listing', async () => {
    serveWatchList([createItem({ listing: { ...listing, status: 'sold' } })]);
    const { user } = await renderWatchList();

    await user.press(await screen.findByText('Find similar'));

    await waitFor(() =>
      expect(mockApi.history.get.map(({ params }) => params)).toContainEqual(
        expect.objectContaining({ make: ['Kenworth'], subcategory: ['prime_mover'] }),
      ),
    );
  });

  it('loads every page', async () => {
    const otherItem = createWatchItem(createListingCard());
    mockApi
      .onGet('/me/watchlist')
      .reply(({ params }) => [
        200,
        params.page === 1
          ? createPage([createItem()], { next: '?page=2' })
          : createPage([otherItem]),
      ]);

    await renderWatchList();

    expect(await screen.findByText('2 listings')).toBeOnTheScreen();
  });

  it('shows a listing that another device added', async () => {
    serveWatchList([]);
    await renderWatchList();
    await screen.findByText('Nothing on your watch list');
    serveWatchList([createItem()]);

    await publishChange('watchlist');

    expect(await screen.findByText('2019 Kenworth T909')).toBeOnTheScreen();
  });

  it('removes a listing through its screen reader action', async () => {
    serveWatchList([createItem()]);
    await renderWatchList();

    fireEvent(await screen.findByTestId('listing-row'), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });

    await waitFor(() => expect(mockApi.history.delete).toMatchObject([{ url: itemUrl }]));
  });

  it('restores the first price and date on undo', async () => {
    const original = { price_at_add: '100000.00', added_at: '2026-05-01T00:00:00Z' };
    serveWatchList([createItem(original)]);
    mockApi.onPut(itemUrl).reply(200, createItem(original));
    const { user } = await renderWatchList();
    await user.press(await screen.findByRole('button', { name: /^Stop watching/ }));

    await user.press(getButton('Undo'));

    await waitFor(() => expect(getSentBodies('put')).toMatchObject([original]));
  });

  it('marks a listing that was watched offline as waiting to sync', async () => {
    const { user } = await renderWithProviders(<WatchButton listing={listing} />, {
      signedInAs: createProfile(),
      services: { connectivity: createFakeConnectivity(false) },
    });
    await user.press(getButton('Watch 2019 Kenworth T909'));
    killApp();

    await renderWatchList({ isOnline: false });

    expect(await screen.findByText('Waiting to sync')).toBeOnTheScreen();
  });
});

describe('offline storage', () => {
  it('fetches the details of 1,000 listings in 20 requests', async () => {
    const items = Array.from({ length: 1000 }, (_, index) =>
      createItem({ listing: { ...listing, id: `listing-${index}` } }),
    );
    mockApi.onGet('/me/watchlist/details').reply(200, { results: [] });

    await syncStoredDetails(items, new AbortController().signal);

    expect(mockApi.history.get).toHaveLength(20);
  });

  it('opens the list and a never-opened listing offline two years later', async () => {
    serveWatchList([createItem()]);
    const detail = createListingDetail({ ...listing, description: 'Rebuilt engine' });
    mockApi.onGet('/me/watchlist/details').reply(200, { results: [detail] });
    await renderWatchList();
    await waitFor(async () =>
      expect((await AsyncStorage.getAllKeys()).join()).toContain(listing.id),
    );
    await waitFor(async () =>
      expect(await AsyncStorage.getItem('haulyard.query-cache')).toContain('price_at_add'),
    );
    killApp();
    const twoYearsLater = Date.now() + 2 * 365 * 24 * 60 * 60 * 1000;
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(twoYearsLater);

    const { user } = await renderWatchList({ isOnline: false });
    await user.press(await screen.findByText('2019 Kenworth T909'));

    expect(await screen.findByText('Rebuilt engine')).toBeOnTheScreen();
    dateSpy.mockRestore();
  });
});
