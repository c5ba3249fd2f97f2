import { act, screen } from '@testing-library/react-native';

import { navigationRef, openStackScreen } from '../../navigation/navigationRef';
import { createProfile } from '../../testing/accounts';
import { createListingDetail } from '../../testing/listingFactory';
import { createClientError, getSentBodies, mockApi } from '../../testing/mockApi';
import { createOrder } from '../../testing/orderFactory';
import { renderWithProviders } from '../../testing/renderWithProviders';

const listing = createListingDetail({
  price: '100000.00',
  ecommerce_enabled: true,
  deposit_amount: '5000.00',
});
const order = createOrder();

const findConfirmButton = (amount = '$5,000') =>
  screen.findByRole('button', { name: `Confirm and pay ${amount}` });

async function renderCheckout() {
  mockApi.onGet(`/listings/${listing.id}`).reply(200, listing);
  mockApi.onGet(`/orders/${order.id}`).reply(200, order);
  const result = await renderWithProviders(
    { name: 'Checkout', params: { listingId: listing.id, kind: 'deposit' } },
    { signedInAs: createProfile() },
  );
  await findConfirmButton();
  return result;
}

it('places the order, opens its checkout page and shows it as pending', async () => {
  mockApi.onPost('/orders').reply(201, order);
  const { user, services } = await renderCheckout();

  await user.press(await findConfirmButton());

  expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen();
  expect(services.linkOpener.open).toHaveBeenCalledWith(order.checkout_url);
  expect(getSentBodies('post', '/orders')).toMatchObject([
    { kind: 'deposit', expected_amount: '5000.00', expected_price: '100000.00' },
  ]);
});

it('asks the buyer to confirm again after a price change', async () => {
  mockApi.onPost('/orders').reply(409, createClientError('amount_changed'));
  const { user, services } = await renderCheckout();
  mockApi.onGet(`/listings/${listing.id}`).reply(200, { ...listing, deposit_amount: '6000.00' });

  await user.press(await findConfirmButton());

  expect(await findConfirmButton('$6,000')).toBeOnTheScreen();
  expect(screen.getByText(/It was \$100,000 with a \$5,000 deposit/)).toBeOnTheScreen();
  expect(services.linkOpener.open).not.toHaveBeenCalled();
});

it.each([
  ['listing_held', 'Another buyer is paying'],
  ['listing_locked', 'Another buyer got there first'],
  ['cooldown', 'You can’t order this again yet'],
  ['too_many_pending', 'Finish an order first'],
  ['listing_unavailable', 'You can’t pay for this online'],
])('explains the conflict %s', async (code, expectedTitle) => {
  mockApi.onPost('/orders').reply(409, createClientError(code));
  const { user } = await renderCheckout();

  await user.press(await findConfirmButton());

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('leads from a conflict to the listing, even when the checkout began elsewhere', async () => {
  mockApi.onPost('/orders').reply(409, createClientError('listing_held'));
  const { user } = await renderCheckout();
  await user.press(await findConfirmButton());

  await user.press(await screen.findByRole('button', { name: 'Back to the listing' }));

  expect(await screen.findByText('Directions')).toBeOnTheScreen();
});

it('keeps another listing that is open beneath a refused checkout', async () => {
  const otherListing = createListingDetail();
  mockApi.onGet(`/listings/${otherListing.id}`).reply(200, otherListing);
  mockApi.onGet(`/listings/${listing.id}`).reply(200, { ...listing, deposit_paid: true });
  const { user } = await renderWithProviders(
    { name: 'ListingDetail', params: { listingId: otherListing.id } },
    { signedInAs: createProfile() },
  );
  act(() => openStackScreen('Checkout', { listingId: listing.id, kind: 'deposit' }));

  await user.press(await screen.findByRole('button', { name: 'Back to the listing' }));

  expect(navigationRef.getRootState()?.routes.slice(1)).toMatchObject([
    { params: { listingId: otherListing.id } },
    { params: { listingId: listing.id } },
  ]);
});

it('repeats the order id after a lost response', async () => {
  mockApi.onPost('/orders').timeoutOnce();
  mockApi.onPost('/orders').reply(201, order);
  const { user } = await renderCheckout();
  await user.press(await findConfirmButton());
  await screen.findByText(/We can’t reach Haulyard/);

  await user.press(await findConfirmButton());

  await screen.findByText('Waiting for payment');
  const [firstBody, secondBody] = getSentBodies('post', '/orders');
  expect(secondBody.id).toBe(firstBody.id);
});

it('disables payment while offline', async () => {
  const { services } = await renderCheckout();

  act(() => services.connectivity.setOnline(false));

  expect(await findConfirmButton()).toBeDisabled();
});
