import { expect, test } from '@playwright/test';

import { callApi, publishListing, type Schemas } from '../support/api';
import { fulfillRequests, dropRequests, emptyRequests } from '../support/interception';
import { captureScreen, captureWhenVisible, scrollToText } from '../support/screenshots';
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

test('listing', async ({ page }) => {
  await page.goto(`/listings/${(await findTruck()).id}`);
  await expect(page.getByText('Price guide')).toBeAttached();
  await captureScreen(page, 'listing');
  await scrollToText(page, 'Price guide', 'center');
  await captureScreen(page, 'listing-price-guide');
  await scrollToText(page, 'Directions', 'center');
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

test('listing offline with earlier content', async ({ page, context }) => {
  await page.goto(`/listings/${(await findTruck()).id}`);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await captureWhenVisible(page, /Showing this listing from/, 'listing-offline-cached');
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
  await captureWhenVisible(page, 'This listing has been sold.', 'listing-sold');
});

test('missing listing', async ({ page }) => {
  await page.goto(`/listings/${MISSING_ID}`);
  await captureWhenVisible(page, 'We couldn’t find that listing', 'listing-missing');
});

test('enquiry', async ({ page }) => {
  await page.goto(`/enquire/${(await findTruck()).id}`);
  await page.getByRole('button', { name: 'Send message' }).click();
  await captureScreen(page, 'enquiry-errors');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Pat Quinn');
  await page.getByRole('textbox', { name: 'Phone or email' }).fill('0491 570 156');
  await captureScreen(page, 'enquiry');
  await page.getByRole('button', { name: 'Send message' }).click();
  await captureWhenVisible(page, 'Message sent', 'enquiry-sent');
});

test('report', async ({ page }) => {
  await page.goto(`/report/${(await findTruck()).id}`);
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureWhenVisible(page, 'Choose a reason', 'report-invalid');
  await page.getByRole('radio', { name: 'Already sold' }).click();
  await captureScreen(page, 'report');
  await dropRequests(page, /reports$/);
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureWhenVisible(page, /We can’t reach/, 'report-offline');
});

test('dealer', async ({ page }) => {
  await page.goto(`/dealers/${(await findTruck()).seller.dealer?.id}`);
  await captureWhenVisible(page, 'Directions', 'dealer');
});

test('dealer without stock', async ({ page }) => {
  const { dealer } = (await findTruck()).seller;
  await fulfillRequests(page, /dealers/, { dealer, stock: [], stock_count: 0 });
  await emptyRequests(page, /listings$/);
  await page.goto(`/dealers/${dealer?.id}`);
  await captureWhenVisible(page, 'No stock listed', 'dealer-empty');
});

test('missing dealer', async ({ page }) => {
  await page.goto(`/dealers/${MISSING_ID}`);
  await captureWhenVisible(page, 'We couldn’t find that dealer', 'dealer-missing');
});

test('blocked sellers', async ({ page }) => {
  const { seller } = await findTruck();
  await callApi('dev-buyer-2', 'POST', '/me/blocked-sellers', { seller_id: seller.id });
  await signIn(page, 'dev-buyer-2');
  await page.goto(`/dealers/${seller.dealer?.id}`);
  await captureWhenVisible(page, 'You’ve blocked this dealer', 'dealer-blocked');
  await page.goto('/profile/blocked-sellers');
  await captureWhenVisible(page, seller.name, 'blocked-sellers');
  await page.getByRole('button', { name: /^Unblock/ }).click();
  await captureWhenVisible(page, 'No blocked sellers', 'blocked-sellers-unblocked');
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
