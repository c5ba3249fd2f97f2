import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { createDealerProfile } from '../testing/accounts';
import { renderWithProviders } from '../testing/renderWithProviders';
import { serveEveryScreen } from '../testing/serveEveryScreen';

const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

beforeEach(serveEveryScreen);

it('returns from the map to the list of results', async () => {
  const { user } = await renderWithProviders({ name: 'Results' });
  await user.press(await screen.findByRole('button', { name: 'Map' }));

  await pressBack();

  expect(screen.getByRole('button', { name: 'Map' })).toBeOnTheScreen();
});

it('returns to the editor’s previous step', async () => {
  const { user } = await renderWithProviders(
    { name: 'ListingEditor', params: { listingId: 'listing-1' } },
    { signedInAs: createDealerProfile() },
  );
  await user.press(await screen.findByRole('tab', { name: 'Price' }));

  await pressBack();

  expect(screen.getByRole('tab', { name: 'Photos' })).toBeSelected();
});
