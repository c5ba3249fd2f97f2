import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { CACHE_KEYS } from '../../services/storage';
import { getSearchOrigin, setSearchOrigin } from '../../store/searchOrigin';
import { createFakeServices } from '../../testing/fakeServices';
import { killApp } from '../../testing/killApp';
import { createListingCard } from '../../testing/listingFactory';
import { createPage, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { createSearchPage, DUBBO } from '../../testing/searchFactory';

const GRANTED = { status: 'granted', coordinates: { lat: -32.24321, lng: 148.60456 } } as const;
const SYDNEY_ORIGIN = { lat: -33.87, lng: 151.21, label: 'Sydney, NSW', source: 'device' } as const;
const CATEGORY_PAGE = {
  count: 7912,
  level: 'category',
  children: [{ value: 'trucks', label: 'Trucks', count: 7912 }],
};

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

beforeEach(() => {
  mockApi.onGet('/browse').reply(200, CATEGORY_PAGE);
  mockApi
    .onGet('/listings')
    .reply(({ params }) => [
      200,
      createSearchPage([createListingCard({ distance_km: params.lat ? 12.3 : null })]),
    ]);
  mockApi.onGet('/localities').reply(200, createPage([DUBBO]));
});

it('shows the category counts and recent listings without asking for the location', async () => {
  const { services } = await renderWithProviders({ name: 'Home' });

  expect(await screen.findByText('7,912 for sale')).toBeOnTheScreen();
  expect(await screen.findByTestId('listing-row')).toBeOnTheScreen();
  expect(services.location.requestPosition).not.toHaveBeenCalled();
});

it('shows the stored counts and listings before any response', async () => {
  await renderWithProviders({ name: 'Home' });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(CACHE_KEYS.queries)).toMatch(/7912.*Kenworth/),
  );
  killApp();
  mockApi.reset();
  mockApi.onGet().reply(() => new Promise(() => {}));

  await renderWithProviders({ name: 'Home' });

  expect(await screen.findByText('7,912 for sale')).toBeOnTheScreen();
  expect(screen.getByTestId('listing-row')).toBeOnTheScreen();
});

it('reloads the counts on Try again after a server error', async () => {
  mockApi.onGet('/listings').reply(500);
  mockApi.onGet('/browse').reply(500);
  const { user } = await renderWithProviders({ name: 'Home' });
  await screen.findByText('We couldn’t load any listings.');
  mockApi.onGet('/browse').reply(200, CATEGORY_PAGE);

  await user.press(getButton('Try again'));

  expect(await screen.findByText('7,912 for sale')).toBeOnTheScreen();
});

it('shows the nearest stock after Near you is granted', async () => {
  const { user, services } = await renderWithProviders({ name: 'Home' });
  services.location.requestPosition.mockResolvedValue(GRANTED);

  await user.press(getButton('Near you'));

  expect(await screen.findByTestId('carousel-card')).toHaveTextContent(/12 km/);
  expect(getButton('Change location, Dubbo, NSW')).toBeOnTheScreen();
});

it('takes a postcode when the location is denied', async () => {
  const { user } = await renderWithProviders({ name: 'Home' });

  await user.press(getButton('Near you'));
  await user.paste(await screen.findByLabelText('Postcode, town or region'), '2830');
  await user.press(await screen.findByRole('button', { name: 'Dubbo, NSW, 2830 · Australia' }));

  expect(getSearchOrigin()).toEqual({
    lat: DUBBO.lat,
    lng: DUBBO.lng,
    label: 'Dubbo, NSW',
    source: 'typed',
  });
});

it('offers the system settings when the location is denied', async () => {
  const { user, services } = await renderWithProviders({ name: 'Home' });

  await user.press(getButton('Near you'));
  await user.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(services.linkOpener.openSettings).toHaveBeenCalledTimes(1);
});

it('keeps the nearest stock on screen while it loads for a new position', async () => {
  setSearchOrigin(SYDNEY_ORIGIN);
  await renderWithProviders({ name: 'Home' });
  await screen.findByTestId('carousel-card');
  mockApi.onGet('/listings').reply(() => new Promise(() => {}));

  await act(async () => setSearchOrigin({ ...SYDNEY_ORIGIN, lat: -33.871 }));

  expect(screen.getByTestId('carousel-card')).toBeOnTheScreen();
});

it('drops the nearest stock of the previous town while it loads for another', async () => {
  setSearchOrigin(SYDNEY_ORIGIN);
  await renderWithProviders({ name: 'Home' });
  await screen.findByTestId('carousel-card');
  mockApi.onGet('/listings').reply(() => new Promise(() => {}));

  await act(async () =>
    setSearchOrigin({ lat: -31.95, lng: 115.86, label: 'Perth, WA', source: 'typed' }),
  );

  expect(screen.queryByTestId('carousel-card')).not.toBeOnTheScreen();
});

it('updates a device origin at launch while the permission holds', async () => {
  setSearchOrigin(SYDNEY_ORIGIN);
  const { location } = createFakeServices();
  location.canLocateWithoutPrompt.mockResolvedValue(true);
  location.requestPosition.mockResolvedValue(GRANTED);

  await renderWithProviders({ name: 'Home' }, { services: { location } });

  await waitFor(() => expect(getSearchOrigin()).toMatchObject({ lat: -32.243, lng: 148.605 }));
});

it('does not prompt at launch after the permission has lapsed', async () => {
  setSearchOrigin(SYDNEY_ORIGIN);

  const { services } = await renderWithProviders({ name: 'Home' });

  await screen.findByTestId('carousel-card');
  expect(services.location.requestPosition).not.toHaveBeenCalled();
});
