import { expect, test } from '@playwright/test';

import { callApi, publishListing } from '../support/api';
import { dropRequests } from '../support/interception';
import { fillFinanceForm, sendFinanceForm } from '../support/payments';
import { captureScreen, captureWhenVisible } from '../support/screenshots';

let financePath: string;

test.beforeAll(async () => {
  const listing = await publishListing('dev-dealer-2', { price: '200000' });
  financePath = `/finance/${listing.id}`;
});

test('finance form and confirmation', async ({ page }) => {
  await page.goto(financePath);
  await expect(page.getByLabel('Loan amount')).toBeVisible();
  await captureScreen(page, 'finance-form');

  await page.getByLabel('Balloon').fill('60000');
  await page.getByText('About you').scrollIntoViewIfNeeded();
  await captureScreen(page, 'finance-estimate');

  await sendFinanceForm(page);
  await captureWhenVisible(page, 'Enter your name', 'finance-invalid');

  await fillFinanceForm(page);
  await captureScreen(page, 'finance-completed');

  await sendFinanceForm(page);
  await captureWhenVisible(page, 'Application sent', 'finance-sent');
});

test('finance application waiting, then refused', async ({ page }) => {
  await page.goto(financePath);
  await fillFinanceForm(page);
  await page.getByLabel('ABN or NZBN').fill('99 999 999 999');
  await dropRequests(page, /finance-applications/);
  await sendFinanceForm(page);
  await captureWhenVisible(page, 'Waiting to send', 'finance-waiting');

  await page.unrouteAll();
  await expect(page.getByRole('button', { name: 'Fix application' })).toBeVisible();
  await captureScreen(page, 'finance-refused');
});

test('finance for a sold listing', async ({ page }) => {
  const { id } = await publishListing('dev-dealer-2');
  await callApi('dev-dealer-2', 'POST', `/me/listings/${id}/mark-sold`);
  await page.goto(`/finance/${id}`);
  await captureWhenVisible(page, 'No longer for sale', 'finance-sold');
});
