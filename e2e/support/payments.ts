import { expect, type Page } from '@playwright/test';

import { publishListing, type Schemas } from './api';

export const APPROVED_CARD = '4242 4242 4242 4242';
export const DECLINED_CARD = '4000 0000 0000 0002';

export function publishPayableListing(values: Schemas['ListingCreationRequest'] = {}) {
  return publishListing('dev-dealer-2', {
    ecommerce_enabled: true,
    deposit_amount: '5000',
    ...values,
  });
}

export function confirmPayment(page: Page) {
  return page.getByRole('button', { name: /^Confirm and pay/ }).click();
}

/** Opens the checkout page that the app handed to the browser, in a second tab. */
export async function openCheckoutPage(page: Page): Promise<Page> {
  await expect(page.getByText('Waiting for payment')).toBeVisible();
  const checkoutUrl = await page.evaluate<string>('window.openedUrls.at(-1)');
  const checkoutPage = await page.context().newPage();
  await checkoutPage.goto(checkoutUrl);
  return checkoutPage;
}

export async function submitCard(checkoutPage: Page, cardNumber: string) {
  await checkoutPage.getByLabel('Card number').fill(cardNumber);
  await checkoutPage.getByRole('button', { name: /^Pay/ }).click();
  await expect(checkoutPage.getByRole('heading')).toHaveText(/Payment (received|declined)/);
}

export async function payByCard(page: Page, cardNumber: string) {
  const checkoutPage = await openCheckoutPage(page);
  await submitCard(checkoutPage, cardNumber);
  await checkoutPage.close();
}

export async function fillFinanceForm(page: Page) {
  await page.getByLabel('Full name').fill('Sam Taylor');
  await page.getByLabel('Phone', { exact: true }).fill('0491570156');
  await page.getByLabel('Email', { exact: true }).fill('sam@example.com');
  await page.getByRole('radio', { name: 'Company' }).click();
  await page.getByLabel('ABN or NZBN').fill('51 824 753 556');
  await page.getByRole('checkbox').click();
}

export function sendFinanceForm(page: Page) {
  return page.getByRole('button', { name: 'Send application' }).click();
}
