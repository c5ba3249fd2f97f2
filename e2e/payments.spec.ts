import { expect, type Page, test } from '@playwright/test';

import { callApi, type Schemas } from './support/api';
import {
  APPROVED_CARD,
  confirmPayment,
  DECLINED_CARD,
  openCheckoutPage,
  payByCard,
  publishPayableListing,
  submitCard,
} from './support/payments';
import { createEmailAddress, signIn } from './support/signIn';

async function startCheckout(page: Page, listing: Schemas['OwnListingDetail'], label: string) {
  await signIn(page, createEmailAddress());
  await page.goto(new URL(listing.web_url).pathname);
  await page.getByRole('button', { name: label, exact: true }).click();
  await expect(page.getByText('What happens next')).toBeVisible();
}

test('acceptance check 10: a test card pays the deposit and a second buyer is blocked', async ({
  page,
  browser,
}) => {
  const listing = await publishPayableListing();
  const secondBuyerPage = await browser.newPage();
  await startCheckout(secondBuyerPage, listing, 'Pay $5,000 deposit');
  await startCheckout(page, listing, 'Pay $5,000 deposit');

  await confirmPayment(page);
  await payByCard(page, APPROVED_CARD);
  await expect(page.getByRole('heading', { name: 'Deposit paid' })).toBeVisible();
  await confirmPayment(secondBuyerPage);

  await expect(secondBuyerPage.getByText('Another buyer got there first')).toBeVisible();
  const sales = await callApi<Schemas['PaginatedOrderList']>(
    'dev-dealer-2',
    'GET',
    `/orders?listing_id=${listing.id}`,
  );
  expect(sales.results).toMatchObject([{ status: 'paid', amount: '5000.00', currency: 'AUD' }]);
  await secondBuyerPage.getByRole('button', { name: 'Back to the listing' }).click();
  await expect(secondBuyerPage.getByText('Deposit paid').first()).toBeVisible();
  await expect(secondBuyerPage.getByRole('button', { name: /^(Buy|Pay .*)$/ })).toHaveCount(0);
  await secondBuyerPage.close();
});

test('a buyer pays in full with another card after a decline', async ({ page }) => {
  const listing = await publishPayableListing();
  await startCheckout(page, listing, 'Buy');
  await confirmPayment(page);
  await payByCard(page, DECLINED_CARD);

  await page.getByRole('button', { name: 'Try another card' }).click();
  await confirmPayment(page);
  await payByCard(page, APPROVED_CARD);

  await expect(page.getByRole('heading', { name: 'Paid in full' })).toBeVisible();
  expect(await callApi(null, 'GET', `/listings/${listing.id}`)).toMatchObject({ status: 'sold' });
});

test('a buyer confirms again after the seller changes the price', async ({ page }) => {
  const listing = await publishPayableListing();
  await startCheckout(page, listing, 'Buy');
  await callApi('dev-dealer-2', 'PATCH', `/me/listings/${listing.id}`, { price: '110000' });

  await confirmPayment(page);

  await expect(page.getByText('It was $100,000.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Confirm and pay $110,000' })).toBeVisible();
});

test('the app reopens the order after it was closed during checkout', async ({ page, context }) => {
  await startCheckout(page, await publishPayableListing(), 'Pay $5,000 deposit');
  await confirmPayment(page);
  const checkoutPage = await openCheckoutPage(page);
  await page.close();
  await submitCard(checkoutPage, APPROVED_CARD);

  const restartedPage = await context.newPage();
  await restartedPage.goto('/');

  await expect(restartedPage.getByRole('heading', { name: 'Deposit paid' })).toBeVisible();
});
