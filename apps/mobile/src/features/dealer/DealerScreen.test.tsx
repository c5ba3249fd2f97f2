import { screen } from '@testing-library/react-native';

import { createPublicDealer } from '../../testing/listingDetailFactory';
import { createListingCard } from '../../testing/listingFactory';
import { createPage, mockApi } from '../../testing/mockApi';
import { renderWithProviders } from '../../testing/renderWithProviders';

async function renderDealer({ isBlocked = false } = {}) {
  const dealer = createPublicDealer();
  const stock = [{ value: 'trucks', label: 'Trucks', count: 1 }];
  mockApi
    .onGet(`/dealers/${dealer.id}`)
    .reply(200, { dealer, stock, stock_count: 1, is_blocked: isBlocked });
  mockApi.onGet('/listings').reply(({ params }) => {
    const isMatch = !isBlocked && params.dealer_id === dealer.id && params.q !== 'hino';
    return [200, createPage(isMatch ? [createListingCard()] : [])];
  });
  return renderWithProviders({ name: 'Dealer', params: { dealerId: dealer.id } });
}

it('lists the dealer’s own stock', async () => {
  await renderDealer();

  expect(await screen.findByText('2019 Kenworth T909')).toBeOnTheScreen();
});

it('searches within the stock', async () => {
  const { user } = await renderDealer();

  await user.paste(await screen.findByLabelText('Search this dealer’s stock'), 'hino');

  expect(await screen.findByText('No stock matches “hino”')).toBeOnTheScreen();
});

it('links to the blocked sellers when the dealer is blocked', async () => {
  const { user } = await renderDealer({ isBlocked: true });

  await user.press(await screen.findByRole('button', { name: 'Blocked sellers' }));

  expect(screen.getByRole('heading', { name: 'Blocked sellers' })).toBeOnTheScreen();
});

it('says so when the dealer does not exist', async () => {
  await renderWithProviders({ name: 'Dealer', params: { dealerId: 'missing' } });

  expect(await screen.findByText('We couldn’t find that dealer')).toBeOnTheScreen();
});
