import { test } from '@playwright/test';

import { callApi, publishListing, type Schemas } from '../support/api';
import { dropRequests } from '../support/interception';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';
import { getWatchListRow, swipeLeft, watchListing } from '../support/watchList';

test('watch list', async ({ page }) => {
  const tokens = await signIn(page, createEmailAddress());
  const soldListing = await publishListing('dev-dealer-2', { make: 'Western Star', model: '4900' });
  await watchListing(tokens, soldListing.id);
  await callApi('dev-dealer-2', 'POST', `/me/listings/${soldListing.id}/mark-sold`);
  const { results } = await callApi<Schemas['SearchPage']>(
    null,
    'GET',
    '/listings?category=trucks&sort=price_desc',
  );
  const listings = results.filter(
    ({ title, deposit_paid }, index) =>
      !deposit_paid && results.findIndex((other) => other.title === title) === index,
  );
  // A rise, two unchanged prices and a drop.
  for (const [index, earlierPriceOffset] of [-2000, 0, 0, 11_000].entries()) {
    const { id, price } = listings[index]!;
    await watchListing(tokens, id, { price_at_add: String(Number(price) + earlierPriceOffset) });
  }
  await page.goto('/watch-list');
  await captureWhenVisible(page, '5 listings', 'watch-list');

  await swipeLeft(page, getWatchListRow(page, listings[2]!.title).first());
  await captureScreen(page, 'watch-list-swiped');

  await dropRequests(page);
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await captureScreen(page, 'watch-list-undo');

  await page.getByRole('button', { name: 'Undo' }).click();
  await page.context().setOffline(true);
  await captureWhenVisible(page, 'Waiting to sync', 'watch-list-offline-cached');
});
