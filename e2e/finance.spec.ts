import { expect, test } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { publishListing } from './support/api';
import { MAIL_DIRECTORY } from './support/environment';
import { dropRequests } from './support/interception';
import { fillFinanceForm, sendFinanceForm } from './support/payments';

const PARTNER_DIRECTORY = path.join(MAIL_DIRECTORY, '../finance-applications');

test.beforeEach(async ({ page }) => {
  const listing = await publishListing('dev-dealer-2', { price: '200000' });
  await page.goto(new URL(listing.web_url).pathname);
  await page.getByRole('button', { name: 'Finance' }).click();
  await fillFinanceForm(page);
});

test('acceptance check 9: a finance deposit above the amount shows an inline error and is not sent', async ({
  page,
}) => {
  const submittedUrls: string[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/finance-applications')) submittedUrls.push(request.url());
  });

  await page.getByLabel('Deposit', { exact: true }).fill('200001');
  await sendFinanceForm(page);

  await expect(page.getByText('The deposit can’t be more than the loan amount')).toBeInViewport();
  await expect(page.getByLabel('Deposit', { exact: true })).toBeFocused();
  expect(submittedUrls).toEqual([]);
});

test('a guest gets a reference, and the partner receives the application', async ({ page }) => {
  const responsePromise = page.waitForResponse('**/finance-applications');
  await sendFinanceForm(page);
  const { id, reference } = await (await responsePromise).json();

  await expect(page.getByText(reference)).toBeVisible();
  await expect.poll(() => existsSync(path.join(PARTNER_DIRECTORY, `${id}.json`))).toBe(true);
});

test('a failed send survives a restart and is sent when the server is back', async ({ page }) => {
  await dropRequests(page, /finance-applications/);
  await sendFinanceForm(page);
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Waiting to send')).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByText('Application sent')).toBeVisible();
});
