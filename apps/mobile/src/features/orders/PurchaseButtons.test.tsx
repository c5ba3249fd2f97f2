import { screen } from '@testing-library/react-native';

import { PurchaseButtons } from './PurchaseButtons';
import { acceptSignIn, createProfile } from '../../testing/accounts';
import { createListingDetail } from '../../testing/listingFactory';
import { createPage, mockApi } from '../../testing/mockApi';
import { createOrder } from '../../testing/orderFactory';
import { renderWithProviders } from '../../testing/renderWithProviders';

const listing = createListingDetail({ ecommerce_enabled: true, deposit_amount: '5000.00' });

const getButtonLabels = () =>
  screen.queryAllByRole('button').map((button) => button.props.accessibilityLabel);

it.each([
  ['ecommerce with a deposit', {}, ['Finance', 'Buy', 'Pay $5,000 deposit']],
  ['ecommerce without a deposit', { deposit_amount: null }, ['Finance', 'Buy']],
  ['ecommerce off', { ecommerce_enabled: false }, ['Finance']],
  ['a paid deposit', { deposit_paid: true }, ['Finance']],
  ['a sold listing', { status: 'sold' as const }, []],
  ['the seller’s own listing', { seller: { ...listing.seller, is_viewer: true } }, []],
])('offers the buttons for %s', async (_, overrides, expectedLabels) => {
  await renderWithProviders(<PurchaseButtons listing={{ ...listing, ...overrides }} />);

  expect(getButtonLabels()).toEqual(expectedLabels);
});

it('links to the buyer’s pending order in place of a new payment', async () => {
  mockApi.onGet('/orders').reply(200, createPage([createOrder()]));

  await renderWithProviders(<PurchaseButtons listing={listing} />, { signedInAs: createProfile() });

  await screen.findByRole('button', { name: 'Finish paying' });
  expect(getButtonLabels()).toEqual(['Finance', 'Finish paying']);
});

it('continues to the checkout after a guest signs in', async () => {
  mockApi.onGet(`/listings/${listing.id}`).reply(200, listing);
  const { user, services } = await renderWithProviders({
    name: 'ListingDetail',
    params: { listingId: listing.id },
  });
  acceptSignIn(services.signInBrowser);

  await user.press(await screen.findByRole('button', { name: 'Pay $5,000 deposit' }));

  expect(await screen.findByRole('button', { name: 'Confirm and pay $5,000' })).toBeOnTheScreen();
});
