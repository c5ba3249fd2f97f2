import { fireEvent, screen } from '@testing-library/react-native';

import type { Pin } from './pins';
import { createListingCard } from '../../../testing/listingFactory';
import { mockApi } from '../../../testing/mockApi';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { createSearchPage, getLastResultsQuery } from '../../../testing/searchFactory';
import type { SearchParams } from '../searchParams';

const BOUNDS = { south: -32, west: 148, north: -32, east: 148 };

async function renderMap(pinOverrides: Partial<Pin>, params: SearchParams = {}) {
  const pin = {
    lat: -32,
    lng: 148,
    count: 1,
    bounds: BOUNDS,
    is_one_position: true,
    listing: null,
    ...pinOverrides,
  };
  mockApi.onGet('/listings/pins').reply(200, { count: pin.count, bounds: BOUNDS, pins: [pin] });
  mockApi
    .onGet('/listings')
    .reply(200, createSearchPage(Array.from({ length: pin.count }, () => createListingCard())));
  const { user } = await renderWithProviders({ name: 'Results', params });
  await user.press(await screen.findByRole('button', { name: 'Map' }));
  const pressButton = async (name: string) =>
    user.press(await screen.findByRole('button', { name }));
  return { pressButton };
}

it("shows a listing's card when its price pin is tapped", async () => {
  const { pressButton } = await renderMap({
    listing: { id: '1', price: '379500.00', currency: 'AUD' },
  });

  await pressButton('Listing, $380k');

  expect(await screen.findByTestId('listing-row')).toHaveTextContent(/2019 Kenworth T909/);
  expect(getLastResultsQuery()).toMatchObject(BOUNDS);
});

it('lists the stock that shares one yard', async () => {
  const { pressButton } = await renderMap({ count: 3 });

  await pressButton('3 listings at one yard');

  expect(await screen.findByText('3 listings in Dubbo')).toBeOnTheScreen();
  expect(screen.getAllByTestId('listing-row')).toHaveLength(3);
});

it('zooms to a cluster', async () => {
  const bounds = { south: -38, west: 144, north: -36, east: 146 };
  const { pressButton } = await renderMap({ count: 2, is_one_position: false, bounds });

  await pressButton('2 listings in this area');

  expect(screen.getByTestId('map')).toHaveProp(
    'region',
    expect.objectContaining({ lat: -37, lng: 145 }),
  );
});

it('replaces the radius with the visible area on Search this area', async () => {
  const { pressButton } = await renderMap({ count: 2 }, { lat: -32, lng: 148, radius_km: 100 });
  fireEvent(await screen.findByTestId('map'), 'regionChange', {
    lat: -37,
    lng: 145,
    latDelta: 2,
    lngDelta: 2,
  });

  await pressButton('Search this area');

  expect(getLastResultsQuery()).toMatchObject({ south: -38, west: 144, north: -36, east: 146 });
  expect(getLastResultsQuery()).not.toHaveProperty('radius_km');
});
