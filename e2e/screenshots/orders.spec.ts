import { expect, test } from '@playwright/test';

import { callApi, type Schemas } from '../support/api';
import { fulfillRequests, dropRequests } from '../support/interception';
import {
  APPROVED_CARD,
  confirmPayment,
  DECLINED_CARD,
  openCheckoutPage,
  publishPayableListing,
  submitCard,
} from '../support/payments';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';

// Each test walks through many screens.
test.slow();

function placeOrder(listingId: string) {
  const body = { listing_id: listingId, kind: 'deposit', expected_amount: '5000' };
  return callApi<Schemas['Order']>('dev-buyer-2', 'POST', '/orders', body);
}

test('paying a deposit', async ({ page }) => {
  const listing = await publishPayableListing({ price: '285000' });
  await signIn(page, createEmailAddress());
  await page.goto(new URL(listing.web_url).pathname);
  await captureWhenVisible(page, 'Pay $5,000 deposit', 'order-buttons');
  await page.getByRole('button', { name: 'Pay $5,000 deposit' }).click();
  await captureWhenVisible(page, 'What happens next', 'checkout-confirm');

  await callApi('dev-dealer-2', 'PATCH', `/me/listings/${listing.id}`, { price: '290000' });
  await confirmPayment(page);
  await captureWhenVisible(page, 'It was $285,000', 'checkout-price-changed');
  await confirmPayment(page);
  await captureWhenVisible(page, 'Waiting for payment', 'order-pending');

  const declinedPage = await openCheckoutPage(page);
  await captureScreen(declinedPage, 'checkout-page-test-card');
  await submitCard(declinedPage, DECLINED_CARD);
  await captureScreen(declinedPage, 'checkout-page-declined');
  await declinedPage.close();
  await captureWhenVisible(page, 'Payment declined', 'order-declined');

  await page.getByRole('button', { name: 'Try another card' }).click();
  await confirmPayment(page);
  const approvedPage = await openCheckoutPage(page);
  await submitCard(approvedPage, APPROVED_CARD);
  await captureScreen(approvedPage, 'checkout-page-paid');
  await approvedPage.close();
  await captureWhenVisible(page, 'No one else can pay for it now', 'order-paid');

  await page.goto('/orders');
  await captureWhenVisible(page, 'Declined', 'orders');
  await page.getByRole('radio', { name: 'Sales' }).click();
  await captureWhenVisible(page, 'No sales yet', 'orders-sales-empty');
  await dropRequests(page);
  await page.reload();
  await captureWhenVisible(page, 'You’re offline', 'orders-offline-cached');
});

test('a held listing, the bank transfer page and the seller’s cancellation', async ({ page }) => {
  const listing = await publishPayableListing();
  const order = await placeOrder(listing.id);
  // The dev server's gateway is the test card, but both pages take the same signed reference.
  const bankTransferUrl = String(order.checkout_url).replace('/dev/checkout/', '/checkout/');
  await page.goto(bankTransferUrl);
  await captureWhenVisible(page, 'BSB', 'checkout-page-bank-transfer');

  await page.goto(`/checkout/${listing.id}/full`);
  await captureWhenVisible(page, 'Sign in to pay', 'checkout-signed-out');
  await signIn(page, createEmailAddress());
  await page.goto(`/checkout/${listing.id}/full`);
  await expect(page.getByText('What happens next')).toBeVisible();
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'You need a connection to pay', 'checkout-confirm-offline');
  await page.context().setOffline(false);
  await confirmPayment(page);
  await captureWhenVisible(page, 'Another buyer is paying', 'checkout-held');

  await signIn(page, 'dev-dealer-2');
  await page.goto(`/orders/${order.id}`);
  await captureWhenVisible(page, 'Your listing is on hold', 'order-sale-pending');
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await captureWhenVisible(page, 'Cancel this order?', 'order-cancel-confirmation');
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByText('Order cancelled').scrollIntoViewIfNeeded();
  await captureScreen(page, 'order-cancelled');

  await page.goto(bankTransferUrl);
  await captureWhenVisible(page, 'This checkout has closed', 'checkout-page-closed');
});

test('order states that need staff or time', async ({ page }) => {
  const order = await placeOrder((await publishPayableListing()).id);
  await callApi('dev-buyer-2', 'POST', `/orders/${order.id}/cancel`);
  await signIn(page, 'dev-buyer-2');
  const lapsed = { status: 'failed', failure_reason: 'expired', checkout_url: null } as const;
  const states: [name: string, text: string, overrides: Partial<Schemas['Order']>][] = [
    ['bank-transfer', 'Show bank details', { payment_method: 'bank_transfer' }],
    ['lapsed', 'Order lapsed', lapsed],
    ['refund-due', 'Refund on its way', { ...lapsed, is_refund_due: true }],
    ['refunded', 'Payment refunded', { ...lapsed, status: 'refunded' }],
  ];

  for (const [name, text, overrides] of states) {
    await fulfillRequests(page, /orders\//, { ...order, ...overrides });
    await page.goto(`/orders/${order.id}`);
    await captureWhenVisible(page, text, `order-${name}`);
  }
});
