import { expect, test } from '@playwright/test';

import { callApi, publishListing, type Schemas } from '../support/api';
import { captureScreen, dropRequests, failRequests, stallRequests } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';
import { getWatchListRow, swipeLeft, watchListing } from '../support/watchList';

const WATCH_LIST_PATH = /\/me\/watchlist/;

test('watch list', async ({ page }) => {
  const tokens = await signIn(page, createEmailAddress());
  const soldListing = await publishListing('dev-dealer-2', { make: 'Western Star', model: '4900' });
  await watchListing(tokens, soldListing.id);
  await callApi('dev-dealer-2', 'POST', `/me/listings/${soldListing.id}/mark-sold`);
  const { results } = await callApi<Schemas['SearchPage']>(null, 'GET', '/listings?sort=year');
  const pricedListings = results.filter(({ price, deposit_paid }) => price && !deposit_paid);
  // A rise, two unchanged prices and a drop.
  for (const [index, earlierPriceOffset] of [-2000, 0, 0, 11_000].entries()) {
    const { id, price } = pricedListings[index]!;
    await watchListing(tokens, id, { price_at_add: String(Number(price) + earlierPriceOffset) });
  }
  await page.goto('/watch-list');
  await expect(page.getByText('5 listings')).toBeVisible();
  await captureScreen(page, 'watch-list');

  await swipeLeft(page, getWatchListRow(page, pricedListings[2]!.title).first());
  await captureScreen(page, 'watch-list-swiped');

  await dropRequests(page);
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await captureScreen(page, 'watch-list-undo');

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await captureScreen(page, 'watch-list-offline');
});

test('watch list without content', async ({ page }) => {
  await page.goto('/watch-list');
  await expect(page.getByText('Keep an eye on the good ones')).toBeVisible();
  await captureScreen(page, 'watch-list-signed-out');

  await signIn(page, createEmailAddress());
  await stallRequests(page, WATCH_LIST_PATH);
  await page.goto('/watch-list');
  await expect(page.getByRole('heading', { name: 'Watch list' })).toBeVisible();
  await captureScreen(page, 'watch-list-loading');

  await failRequests(page, WATCH_LIST_PATH);
  await page.reload();
  await expect(page.getByText('We couldn’t load this')).toBeVisible();
  await captureScreen(page, 'watch-list-error');

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Nothing on your watch list')).toBeVisible();
  await captureScreen(page, 'watch-list-empty');
});
