import { expect, type Page, test } from '@playwright/test';

import { callApi, publishListing, type Schemas } from '../support/api';
import {
  captureScreen,
  dropRequests,
  emptyRequests,
  failRequests,
  stallRequests,
} from '../support/screenshots';
import { signIn } from '../support/signIn';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';

async function findListing(url: string) {
  const { results } = await callApi<Schemas['SearchPage']>(null, 'GET', url);
  const summary = results.find((result) => result.video_count > 0 && !result.poa) ?? results[0];
  return callApi<Schemas['ListingDetail']>(null, 'GET', `/listings/${summary?.id}`);
}

function findTruck() {
  return findListing('/listings?make=Kenworth&model=T909&condition=used&seller_type=dealer');
}

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('listing', async ({ page }) => {
  await page.goto(`/listings/${(await findTruck()).id}`);
  await expect(page.getByText('Price guide')).toBeAttached();
  await captureScreen(page, 'listing');
  await scrollToText(page, 'Price guide');
  await captureScreen(page, 'listing-price-guide');
  await scrollToText(page, 'Directions');
  await captureScreen(page, 'listing-seller');
  await page.getByRole('button', { name: 'Block this seller' }).click();
  await captureScreen(page, 'listing-block');
});

test('listing photo viewer', async ({ page }) => {
  await page.goto(`/listings/${(await findTruck()).id}`);
  await page.getByRole('button', { name: /^Photo 1 of/ }).click();
  await captureScreen(page, 'listing-photo');
  await page.mouse.dblclick(200, 330, { delay: 40 });
  await captureScreen(page, 'listing-photo-zoomed');
});

test('part', async ({ page }) => {
  await page.goto(`/listings/${(await findListing('/parts')).id}`);
  await expect(page.getByText('Specifications')).toBeAttached();
  await captureScreen(page, 'listing-part');
});

test('sold listing with a long title and a high price', async ({ page }) => {
  const listing = await publishListing('dev-seller', {
    make: 'Mercedes-Benz',
    model: 'Actros',
    variant: '2663 StreamSpace 6x4 Road Train Pack',
    price: '4999999',
  });
  await callApi('dev-seller', 'POST', `/me/listings/${listing.id}/mark-sold`);
  await page.goto(`/listings/${listing.id}`);
  await expect(page.getByText('This listing has been sold.')).toBeVisible();
  await captureScreen(page, 'listing-sold');
});

test('missing listing', async ({ page }) => {
  await page.goto(`/listings/${MISSING_ID}`);
  await expect(page.getByText('We couldn’t find that listing')).toBeVisible();
  await captureScreen(page, 'listing-missing');
});

test('enquiry', async ({ page }) => {
  await page.goto(`/enquire/${(await findTruck()).id}`);
  await page.getByRole('button', { name: 'Send message' }).click();
  await captureScreen(page, 'enquiry-errors');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Pat Quinn');
  await page.getByRole('textbox', { name: 'Phone or email' }).fill('0491 570 156');
  await captureScreen(page, 'enquiry');
  await page.getByRole('button', { name: 'Send message' }).click();
  await expect(page.getByText('Message sent')).toBeVisible();
  await captureScreen(page, 'enquiry-sent');
});

test('report', async ({ page }) => {
  await page.goto(`/report/${(await findTruck()).id}`);
  await page.getByRole('radio', { name: 'Already sold' }).click();
  await captureScreen(page, 'report');
});

test('dealer', async ({ page }) => {
  await page.goto(`/dealers/${(await findTruck()).seller.dealer?.id}`);
  await expect(page.getByText('Directions')).toBeVisible();
  await captureScreen(page, 'dealer');
});

test('blocked sellers', async ({ page }) => {
  const { seller } = await findTruck();
  await callApi('dev-buyer-2', 'POST', '/me/blocked-sellers', { seller_id: seller.id });
  await signIn(page, 'dev-buyer-2');
  await page.goto('/profile/blocked-sellers');
  await expect(page.getByText(seller.name)).toBeVisible();
  await captureScreen(page, 'blocked-sellers');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await expect(page.getByText('No blocked sellers')).toBeVisible();
  await captureScreen(page, 'blocked-sellers-empty');
});

test('inbox', async ({ page }) => {
  const { results } = await callApi<Schemas['PaginatedOwnListingList']>(
    'dev-dealer',
    'GET',
    '/me/listings?status=active',
  );
  const enquiries = [
    [results[1], 'Dale Murray', '0491 570 110', 'Would you take a trade on a 2014 Argosy?'],
    [results[0], 'Pat Quinn', '0491 570 156', 'Can I come and see it on Friday morning?'],
    [results[0], 'Mere Tait', 'mere@example.com', 'Could you send the service history?'],
  ] as const;
  for (const [listing, name, contact, message] of enquiries) {
    await callApi(null, 'POST', `/listings/${listing?.id}/enquiries`, { name, contact, message });
  }
  await signIn(page, 'dev-dealer');
  await page.goto('/enquiries');
  const latestMessage = page.getByText(/^Mere Tait/).first();
  await expect(latestMessage).toBeVisible();
  await captureScreen(page, 'enquiries');
  await latestMessage.click();
  await captureScreen(page, 'enquiries-listing');
});

test('empty inbox', async ({ page }) => {
  await signIn(page, 'dev-seller');
  await emptyRequests(page, /by-listing/);
  await page.goto('/enquiries');
  await expect(page.getByText('No enquiries yet')).toBeVisible();
  await captureScreen(page, 'enquiries-empty');
});

const STATES = [
  ['loading', stallRequests, /^Loading$/],
  ['error', failRequests, /We couldn’t load this/],
  ['offline', dropRequests, /You’re offline/],
] as const;
const SCREENS = [
  ['listing', `/listings/${MISSING_ID}`, /\/listings\/0/],
  ['dealer', `/dealers/${MISSING_ID}`, /\/dealers\//],
  ['enquiries', '/enquiries', /by-listing/],
] as const;

for (const [screenName, url, pathPattern] of SCREENS) {
  for (const [stateName, interceptRequests, expectedText] of STATES) {
    test(`${screenName} ${stateName}`, async ({ page }) => {
      await signIn(page, 'dev-seller');
      await interceptRequests(page, pathPattern);
      await page.goto(url);
      await expect(
        page.getByText(expectedText).or(page.getByLabel(expectedText)).last(),
      ).toBeVisible();
      await captureScreen(page, `${screenName}-${stateName}`);
    });
  }
}
