import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { mockApi } from '../../../testing/mockApi';
import { renderWithProviders } from '../../../testing/renderWithProviders';
import { createSearchPage } from '../../../testing/searchFactory';

const BOUNDS = { south: -32, west: 148, north: -32, east: 148 };
const PIN = { lat: -32, lng: 148, count: 3, bounds: BOUNDS, is_one_position: true, listing: null };

it('closes a yard’s list on Back and keeps the map', async () => {
  mockApi.onGet('/listings/pins').reply(200, { count: PIN.count, bounds: BOUNDS, pins: [PIN] });
  mockApi.onGet('/listings').reply(200, createSearchPage());
  const { user } = await renderWithProviders({ name: 'Results' });
  await user.press(await screen.findByRole('button', { name: 'Map' }));
  await user.press(await screen.findByRole('button', { name: '3 listings at one yard' }));
  await screen.findByText('3 listings in Dubbo');

  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryByText('3 listings in Dubbo')).not.toBeOnTheScreen();
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});
