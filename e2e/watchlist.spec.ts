import { expect, type Page, test } from '@playwright/test';

import { callApi, publishListing } from './support/api';
import { dropRequests } from './support/interception';
import { chooseTestAccount, createEmailAddress, signIn } from './support/signIn';
import { getWatchListRow, swipeLeft, watchListing } from './support/watchList';

async function openWatchListWithListing(page: Page, model: string) {
  const listing = await publishListing('dev-dealer-2', {
    model,
    price: '100000',
    description: 'Rebuilt engine, new tyres.',
  });
  await watchListing(await signIn(page, createEmailAddress()), listing.id);
  await page.goto('/watch-list');
  const row = getWatchListRow(page, listing.title);
  await expect(row).toBeVisible();
  return { listing, row };
}

test('acceptance check 4: a guest watches a listing through sign-in, and a second device shows it', async ({
  page,
  browser,
}) => {
  const listing = await publishListing('dev-dealer-2', { model: 'W900' });
  const secondPage = await (await browser.newContext()).newPage();
  await signIn(secondPage, 'dev-buyer-2');
  await secondPage.goto('/watch-list');
  await expect(secondPage.getByText(/^(Nothing on your watch list|\d+ listings?)$/)).toBeVisible();
  await page.goto(new URL(listing.web_url!).pathname);

  await page.getByRole('button', { name: `Watch ${listing.title}`, exact: true }).click();
  await chooseTestAccount(page, 'dev-buyer-2');

  await expect(page.getByRole('button', { name: 'Call' })).toBeVisible();
  await expect(page.getByRole('button', { name: `Stop watching ${listing.title}` })).toBeVisible();
  await expect(getWatchListRow(secondPage, listing.title)).toBeVisible();
  await page.goto('/watch-list');
  await expect(getWatchListRow(page, listing.title)).toBeVisible();
  await secondPage.context().close();
});

test('acceptance check 5: a price edit from 100,000 to 90,000 shows the price-drop badge', async ({
  page,
}) => {
  const { listing, row } = await openWatchListWithListing(page, 'T650');

  await callApi('dev-dealer-2', 'PATCH', `/me/listings/${listing.id}`, { price: '90000' });

  await expect(row.getByText('Price drop')).toBeVisible();
  await expect(row).toContainText('$90,000$100,000');
});

test('a listing that sells stays on the list, labelled', async ({ page }) => {
  const { listing, row } = await openWatchListWithListing(page, 'T950');

  await callApi('dev-dealer-2', 'POST', `/me/listings/${listing.id}/mark-sold`);

  await expect(row.getByText('Sold')).toBeVisible();
});

test('a swipe removes a listing, and undo restores it with its price drop', async ({ page }) => {
  const { listing, row } = await openWatchListWithListing(page, 'T408');
  await callApi('dev-dealer-2', 'PATCH', `/me/listings/${listing.id}`, { price: '90000' });
  await expect(row.getByText('Price drop')).toBeVisible();

  await swipeLeft(page, row);
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(row).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row.getByText('Price drop')).toBeVisible();
});

test('the list and a watched listing’s details open offline after a restart', async ({ page }) => {
  const { listing, row } = await openWatchListWithListing(page, 'T404');
  await page.waitForFunction(
    (id) =>
      Object.keys(localStorage).some((key) => key.includes(id)) &&
      localStorage.getItem('haulyard.query-cache')?.includes('price_at_add'),
    listing.id,
  );
  await dropRequests(page);

  await page.reload();
  await row.click();

  await expect(page.getByText('Rebuilt engine, new tyres.')).toBeVisible();
});

test('a removal made offline survives a restart and reaches the server', async ({ page }) => {
  const { listing } = await openWatchListWithListing(page, 'T604');
  await dropRequests(page);
  await page.getByRole('button', { name: `Stop watching ${listing.title}` }).click();
  await page.reload();
  const deletion = page.waitForResponse((response) => response.request().method() === 'DELETE');

  await page.unrouteAll();

  expect((await deletion).status()).toBe(204);
  await expect(page.getByText('Nothing on your watch list')).toBeVisible();
});
