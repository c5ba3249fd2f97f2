import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { storedOrderId } from './checkoutResume';
import { type Order, POLL_INTERVALS_MS } from './queries';
import { createProfile } from '../../testing/accounts';
import { createPage, mockApi } from '../../testing/mockApi';
import { createOrder } from '../../testing/orderFactory';
import { renderWithProviders } from '../../testing/renderWithProviders';

const contact = { name: 'Central West Trucks', phone: '+61255501042', email: 'sales@example.com' };

afterEach(() => jest.useRealTimers());

function serveOrder(overrides: Partial<Order> = {}) {
  mockApi.onGet('/orders/order-1').reply(200, createOrder(overrides));
}

function renderOrder(overrides: Partial<Order> = {}) {
  serveOrder(overrides);
  return renderWithProviders(
    { name: 'Order', params: { orderId: 'order-1' } },
    { signedInAs: createProfile() },
  );
}

it.each<[Partial<Order>, string]>([
  [{ status: 'pending' }, 'Waiting for payment'],
  [{ status: 'paid' }, 'Deposit paid'],
  [{ status: 'paid', kind: 'full' }, 'Paid in full'],
  [{ status: 'failed', failure_reason: 'declined' }, 'Payment declined'],
  [{ status: 'failed', failure_reason: 'expired' }, 'Order lapsed'],
  [{ status: 'failed', failure_reason: 'expired', is_refund_due: true }, 'Refund on its way'],
  [{ status: 'refunded', failure_reason: 'expired' }, 'Payment refunded'],
])('shows %j as "%s"', async (overrides, expectedTitle) => {
  await renderOrder(overrides);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('polls a pending order until it is paid', async () => {
  jest.useFakeTimers();
  await renderOrder();
  await screen.findByText('Waiting for payment');
  serveOrder({ status: 'paid', contact });

  await act(() => jest.advanceTimersByTimeAsync(POLL_INTERVALS_MS.card));

  expect(await screen.findByText('Deposit paid')).toBeOnTheScreen();
});

it('calls the other side of a paid order', async () => {
  const { user, services } = await renderOrder({ status: 'paid', contact });

  await user.press(await screen.findByRole('button', { name: 'Call' }));

  expect(services.linkOpener.open).toHaveBeenCalledWith('tel:+61255501042');
});

it('cancels a pending order after confirmation', async () => {
  const cancelled = { status: 'failed', failure_reason: 'cancelled_by_buyer' } as const;
  mockApi.onPost('/orders/order-1/cancel').reply(() => {
    serveOrder(cancelled);
    return [200, createOrder(cancelled)];
  });
  const { user } = await renderOrder();

  await user.press(await screen.findByRole('button', { name: 'Cancel order' }));
  await user.press(await screen.findByRole('button', { name: 'Yes, cancel it' }));

  expect(await screen.findByText('Order cancelled')).toBeOnTheScreen();
});

it('marks the checkout as open until the buyer leaves its screen', async () => {
  const { user } = await renderOrder();
  await waitFor(async () => expect(await storedOrderId.read(AsyncStorage)).toBe('order-1'));

  await user.press(screen.getByRole('button', { name: 'Back' }));

  await waitFor(async () => expect(await storedOrderId.read(AsyncStorage)).toBeNull());
});

it('reopens an open checkout after a restart', async () => {
  await storedOrderId.write(AsyncStorage, 'order-1');
  serveOrder({ status: 'paid', contact });

  await renderWithProviders({ name: 'Home' }, { signedInAs: createProfile() });

  expect(await screen.findByText('Deposit paid')).toBeOnTheScreen();
});

it('opens a sale from the Orders screen', async () => {
  const sale = createOrder({ role: 'seller', checkout_url: null });
  mockApi.onGet('/orders').reply(({ params }) => [200, createPage(params.role ? [sale] : [])]);
  serveOrder(sale);
  const { user } = await renderWithProviders({ name: 'Orders' }, { signedInAs: createProfile() });
  await screen.findByText('No orders yet');

  await user.press(screen.getByRole('radio', { name: 'Sales' }));
  await user.press(await screen.findByText(sale.listing.title));

  expect(await screen.findByText(/Your listing is on hold/)).toBeOnTheScreen();
});
