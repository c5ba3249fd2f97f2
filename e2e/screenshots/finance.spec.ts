import { expect, test } from '@playwright/test';

import { publishListing } from '../support/api';
import { fillFinanceForm, sendFinanceForm } from '../support/payments';
import { captureScreen, dropRequests, failRequests, stallRequests } from '../support/screenshots';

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
  await expect(page.getByText('Enter your name')).toBeVisible();
  await captureScreen(page, 'finance-invalid');

  await fillFinanceForm(page);
  await captureScreen(page, 'finance-completed');

  await sendFinanceForm(page);
  await expect(page.getByText('Application sent')).toBeVisible();
  await captureScreen(page, 'finance-sent');
});

test('finance application waiting, then refused', async ({ page }) => {
  await page.goto(financePath);
  await fillFinanceForm(page);
  await page.getByLabel('ABN or NZBN').fill('99 999 999 999');
  await dropRequests(page, /finance-applications/);
  await sendFinanceForm(page);
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await captureScreen(page, 'finance-waiting');

  await page.unrouteAll();
  await expect(page.getByRole('button', { name: 'Fix application' })).toBeVisible();
  await captureScreen(page, 'finance-refused');
});

for (const [state, interceptRequests, expectedText] of [
  ['loading', stallRequests, 'Apply for finance'],
  ['error', failRequests, 'We couldn’t load this'],
  ['offline', dropRequests, 'You’re offline'],
] as const) {
  test(`finance ${state}`, async ({ page }) => {
    await interceptRequests(page, /listings\//);
    await page.goto(financePath);
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(page, `finance-${state}`);
  });
}
