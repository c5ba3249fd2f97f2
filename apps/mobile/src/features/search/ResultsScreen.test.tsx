import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { SearchParams } from './searchParams';
import { createProfile } from '../../testing/accounts';
import { createCatalog } from '../../testing/catalogFactory';
import { createListingCard } from '../../testing/listingFactory';
import { createPage, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createSearchPage, getLastResultsQuery } from '../../testing/searchFactory';

const renderResults = (params: SearchParams = {}) =>
  renderWithProviders({ name: 'Results', params });
const findButton = (name: string | RegExp) => screen.findByRole('button', { name });

beforeEach(() => mockApi.onGet('/catalog').reply(200, createCatalog()));

it("shows each listing's title, price and location", async () => {
  mockApi
    .onGet('/listings')
    .reply(200, createSearchPage([createListingCard({ poa: true, price: null })]));

  await renderResults();

  expect(await screen.findByTestId('listing-card')).toHaveTextContent(
    /2019 Kenworth T909.*POA.*Dubbo, NSW/,
  );
});

it('marks a capped count with a plus', async () => {
  mockApi
    .onGet('/listings')
    .reply(200, createSearchPage(undefined, { count: 10_000, is_count_capped: true }));

  await renderResults();

  expect(await screen.findByText('10,000+ for sale')).toBeOnTheScreen();
});

it('shows a listing once when it shifts onto the next page', async () => {
  const [first, shifted, last] = [
    createListingCard(),
    createListingCard(),
    createListingCard({ title: 'Last' }),
  ];
  mockApi
    .onGet('/listings')
    .reply(({ params }) => [
      200,
      params.page === 2
        ? createSearchPage([shifted, last])
        : createSearchPage([first, shifted], { next: 'page-2' }),
    ]);
  await renderResults();
  await screen.findAllByTestId('listing-card');

  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

  await screen.findByText('Last');
  expect(screen.getAllByTestId('listing-card')).toHaveLength(3);
});

it('replaces the text with its remaining filters when a chip is removed', async () => {
  const filters = { make: ['Kenworth'], price_max: '150000.00' };
  const interpretation = {
    filters,
    corrected_query: null,
    place_label: null,
    sort: 'newest' as const,
  };
  mockApi
    .onGet('/listings')
    .reply(({ params }) => [200, createSearchPage(undefined, params.q && { interpretation })]);
  const { user } = await renderResults({ q: 'kenworth under 150k' });

  await user.press(await findButton('Remove Up to $150,000'));

  expect(getLastResultsQuery()).toEqual({
    make: ['Kenworth'],
    sort: 'newest',
    price_currency: 'AUD',
    page: 1,
  });
});

it('keeps the old results until those of a new sort arrive', async () => {
  mockApi
    .onGet('/listings')
    .reply(({ params }) =>
      params.sort === 'price_asc' ? new Promise(() => {}) : [200, createSearchPage()],
    );
  const { user } = await renderResults();

  await user.press(await findButton(/^Sort/));
  await user.press(screen.getByRole('radio', { name: 'Lowest price' }));

  expect(screen.getByLabelText('Updating')).toBeOnTheScreen();
  expect(screen.getByTestId('listing-card')).toBeOnTheScreen();
});

it('offers a wider search when nothing matches', async () => {
  const relaxation = {
    label: 'without “Volvo”',
    count: 12,
    is_count_capped: false,
    filters: { year_min: 2020 },
  };
  mockApi.onGet('/listings').reply(200, createSearchPage([], { relaxations: [relaxation] }));
  const { user } = await renderResults({ make: ['Volvo'], year_min: 2020 });

  await user.press(await findButton('See 12 without “Volvo”'));

  expect(getLastResultsQuery()).toEqual({ year_min: 2020, price_currency: 'AUD', page: 1 });
});

it('loads the results on Try again after a server error', async () => {
  mockApi.onGet('/listings').reply(500);
  const { user } = await renderResults();
  await screen.findByText('We couldn’t load this');
  mockApi.onGet('/listings').reply(200, createSearchPage());

  await user.press(await findButton('Try again'));

  expect(await screen.findByTestId('listing-card')).toBeOnTheScreen();
});

it('shows the last results when the search changes offline, and the new ones on reconnect', async () => {
  mockApi
    .onGet('/listings')
    .reply(({ params }) => [
      200,
      createSearchPage([createListingCard({ title: params.make ? 'Volvo only' : 'Any make' })]),
    ]);
  const { user, services } = await renderResults({ make: ['Volvo'] });
  await screen.findByText('Volvo only');
  act(() => services.connectivity.setOnline(false));

  await user.press(await findButton('Remove Volvo'));

  expect(screen.getByText(/You’re offline. Showing your last results/)).toBeOnTheScreen();
  expect(screen.getByText('Volvo only')).toBeOnTheScreen();
  act(() => services.connectivity.setOnline(true));
  await waitFor(() => expect(screen.getByTestId('listing-card')).toHaveTextContent(/Any make/));
});

it('has no Map button on a device that cannot show a map', async () => {
  mockApi.onGet('/listings').reply(200, createSearchPage());

  await renderWithProviders({ name: 'Results' }, { services: { MapView: null } });

  await screen.findByTestId('listing-card');
  expect(screen.queryByRole('button', { name: 'Map' })).not.toBeOnTheScreen();
});

it('renders no card and no other heart when a heart is toggled', async () => {
  const watched = createListingCard({ title: 'First' });
  mockApi
    .onGet('/listings')
    .reply(200, createSearchPage([watched, createListingCard({ title: 'Second' })]));
  mockApi.onGet('/me/watchlist').reply(200, createPage([]));
  mockApi.onPut(`/me/watchlist/${watched.id}`).reply(() => new Promise(() => {}));
  const { user } = await renderWithProviders({ name: 'Results' }, { signedInAs: createProfile() });
  const otherHeart = await findButton('Watch Second');
  const elements = [...screen.getAllByTestId('listing-card'), otherHeart];
  // A render gives a host element a new props object.
  const propsBeforeToggle = new Set(elements.map((element) => element.props));

  await user.press(await findButton('Watch First'));

  await findButton('Stop watching First');
  expect(elements.map((element) => propsBeforeToggle.has(element.props))).toEqual([
    true,
    true,
    true,
  ]);
});
