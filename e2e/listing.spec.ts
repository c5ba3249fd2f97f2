import { expect, test } from '@playwright/test';

import { callApi, publishListing, type Schemas } from './support/api';
import { getOpenedUrls } from './support/handOffs';
import { signIn } from './support/signIn';

test('acceptance check 12: Directions opens the maps app at the listing’s coordinates', async ({
  page,
}) => {
  const listing = await publishListing('dev-dealer', { lat: -32.25, lng: 148.61 });
  await page.goto(`/listings/${listing.id}`);

  await page.getByRole('button', { name: 'Directions' }).click();

  expect(await getOpenedUrls(page)).toEqual([expect.stringMatching(/^geo:-32\.25,148\.61\?/)]);
});

test('Call opens the dialler with the dealer’s number', async ({ page }) => {
  const listing = await publishListing('dev-dealer');
  await page.goto(`/listings/${listing.id}`);

  await page.getByRole('button', { name: 'Call', exact: true }).click();

  expect(await getOpenedUrls(page)).toEqual(['tel:+61255501042']);
});

test('a listing’s website address opens it in the app', async ({ page }) => {
  const listing = await publishListing('dev-dealer');

  await page.goto(new URL(listing.web_url).pathname);

  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
});

test('a guest’s message arrives live in the seller’s inbox', async ({ page, browser }) => {
  const listing = await publishListing('dev-dealer-2');
  const sellerPage = await browser.newPage();
  await signIn(sellerPage, 'dev-dealer-2');
  await sellerPage.goto('/enquiries');
  await page.goto(`/listings/${listing.id}`);

  await page.getByRole('button', { name: 'Message' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Pat Quinn');
  await page.getByRole('textbox', { name: 'Phone or email' }).fill('0491 570 156');
  await page.getByRole('textbox', { name: 'Message' }).fill('Can I see it on Friday?');
  await page.getByRole('button', { name: 'Send message' }).click();

  await expect(page.getByText('Message sent')).toBeVisible();
  await expect(sellerPage.getByText('Pat Quinn: Can I see it on Friday?')).toBeVisible();
  await sellerPage.close();
});

test('a video plays', async ({ page }) => {
  const { results } = await callApi<Schemas['SearchPage']>(
    null,
    'GET',
    '/listings?sort=price_desc',
  );
  const listing = results.find((result) => result.video_count > 0);
  await page.goto(`/listings/${listing?.id}`);

  await page.getByRole('button', { name: 'Watch video' }).click();

  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0);
});
