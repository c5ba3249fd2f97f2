import { expect, type Page, test } from '@playwright/test';

import {
  callApi,
  createDraft,
  getOwnListing,
  publishListing,
  type Schemas,
  uploadPhoto,
} from './support/api';
import { chooseOption, openStep, setOnline } from './support/editor';
import { dropRequests, stallRequests } from './support/interception';
import { getButton, getInput } from './support/locators';
import { addPhotos, openPhotosStep } from './support/media';
import { chooseTestAccount, createEmailAddress, signIn } from './support/signIn';

function waitForStoredText(page: Page, key: string, text: string) {
  return expect
    .poll(() => page.evaluate((name) => localStorage.getItem(name), key))
    .toContain(text);
}

async function findOwnListings(searchText: string) {
  const url = `/me/listings?q=${searchText}`;
  return (await callApi<Schemas['PaginatedOwnListingList']>('dev-dealer', 'GET', url)).results;
}

async function publishDuringStalledUpload(page: Page, listingId: string) {
  await signIn(page, 'dev-dealer');
  await stallRequests(page, /upload-url$/);
  await openPhotosStep(page, listingId);
  await addPhotos(page, 1);
  await waitForStoredText(page, 'haulyard.uploads', '"stored"');
  await openStep(page, 'Review');
  await getButton(page, 'Publish when ready').click();
  await expect(page.getByText('Goes live after its uploads')).toBeVisible();
}

test('acceptance check 6: a draft without a photo cannot be published', async ({ page }) => {
  const draft = await createDraft('dev-dealer');
  await signIn(page, 'dev-dealer');
  await page.goto(`/my-listings/${draft.id}`);

  await openStep(page, 'Review');
  await getButton(page, 'Publish').click();

  await expect(page.getByText('You can’t publish yet')).toBeVisible();
  await expect(page.getByText('Add at least one photo', { exact: true })).toBeVisible();
  expect((await getOwnListing('dev-dealer', draft.id)).status).toBe('draft');
});

test('acceptance check 11: a draft’s description edited offline syncs on reconnect', async ({
  page,
}) => {
  const draft = await createDraft('dev-dealer');
  await signIn(page, 'dev-dealer');
  await page.goto(`/my-listings/${draft.id}`);
  await openStep(page, 'Details');
  await expect(page.getByText('Draft saved')).toBeVisible();

  await setOnline(page, false);
  await getInput(page, 'Description').fill('Rebuilt at 600,000 km.');
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await setOnline(page, true);

  await expect(page.getByText('Draft saved')).toBeVisible();
  expect((await getOwnListing('dev-dealer', draft.id)).description).toBe('Rebuilt at 600,000 km.');
});

test('a first-time seller publishes a truck that a guest then finds', async ({ page, browser }) => {
  await signIn(page, createEmailAddress());
  await page.goto('/my-listings');

  await getButton(page, 'New listing').click();
  await getButton(page, 'Body type').click();
  await chooseOption(page, 'Body type', 'Prime Mover');
  await chooseOption(page, 'Make', 'Kenworth');
  await chooseOption(page, 'Model', 'T909');
  await getInput(page, 'Year').fill('2019');
  await getInput(page, 'Kilometres').fill('450k');
  await getInput(page, 'Variant').fill('Longreach');
  await getButton(page, 'Next').click();
  await addPhotos(page, 2);
  await getButton(page, 'Next').click();
  await getInput(page, 'Asking price').fill('$185,000');
  await page.getByRole('radio', { name: 'Plus GST' }).click();
  await getButton(page, 'Suburb or town').click();
  await page.getByRole('searchbox', { name: 'Postcode or town' }).fill('2830');
  await page.getByRole('button', { name: /^Dubbo, NSW/ }).click();
  await getButton(page, 'Next').click();
  await getInput(page, 'Your name').fill('Pat Morgan');
  await getInput(page, 'Phone').fill('0491570110');
  await page.getByRole('button', { name: /^Publish/ }).click();
  await expect(page.getByText('Your listing is live')).toBeVisible({ timeout: 30_000 });

  const guestPage = await browser.newPage();
  await guestPage.goto('/search?q=kenworth longreach');
  const card = guestPage.getByRole('button', { name: /^2019 Kenworth T909 Longreach/ });
  await expect(card).toHaveAccessibleName(/\$203,500.*450,000 km.*Dubbo, NSW/);
  await card.click();
  await expect(guestPage.getByText('Pat Morgan')).toBeVisible();
  await guestPage.close();
});

test('a draft made offline, with a photo, survives a restart and syncs', async ({ page }) => {
  await signIn(page, 'dev-dealer');
  await page.goto('/my-listings');
  await waitForStoredText(page, 'haulyard.query-cache', 'spec_suggestions');
  await waitForStoredText(page, 'haulyard.query-cache', 'business_name');
  await dropRequests(page);

  await getButton(page, 'New listing').click();
  await getInput(page, 'Stock number').fill('OFFLINE7');
  await getInput(page, 'Year').fill('19');
  await openStep(page, 'Photos');
  await addPhotos(page, 1);
  await waitForStoredText(page, 'haulyard.uploads', '"stored"');
  await page.reload();
  await expect(getInput(page, 'Year')).toHaveValue('19');
  await expect(page.getByText(/Enter a year from/)).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect
    .poll(() => findOwnListings('OFFLINE7'), { timeout: 30_000 })
    .toMatchObject([{ photo_count: 1, year: null, locality: 'Dubbo' }]);
});

test('a draft submitted during its uploads goes live only after them', async ({ page }) => {
  const draft = await createDraft('dev-dealer');
  await uploadPhoto('dev-dealer', draft.id);

  await publishDuringStalledUpload(page, draft.id);
  await page.reload();
  await expect(page.getByText('Goes live after its uploads')).toBeVisible();
  expect((await getOwnListing('dev-dealer', draft.id)).status).toBe('draft');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();

  await expect
    .poll(() => getOwnListing('dev-dealer', draft.id), { timeout: 30_000 })
    .toMatchObject({ status: 'active', photo_count: 2 });
});

test('Keep as a draft cancels a publication that waits for uploads', async ({ page }) => {
  const draft = await createDraft('dev-dealer', { variant: 'Deferred' });
  await publishDuringStalledUpload(page, draft.id);

  await page.goto('/my-listings');
  await getButton(page, `Actions for ${draft.title}`).click();
  await page.getByRole('button', { name: /^Keep as a draft/ }).click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.goto(`/my-listings/${draft.id}`);

  await expect
    .poll(() => getOwnListing('dev-dealer', draft.id), { timeout: 30_000 })
    .toMatchObject({ photo_count: 1 });
  await openStep(page, 'Review');
  await expect(getButton(page, 'Publish')).toBeVisible();
  await expect(page.getByText('Draft saved')).toBeVisible();
  expect((await getOwnListing('dev-dealer', draft.id)).status).toBe('draft');
});

test('a seller overseas publishes from their position and a typed town', async ({
  page,
  context,
}) => {
  const draft = await createDraft('dev-seller');
  await uploadPhoto('dev-seller', draft.id);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -18.14, longitude: 178.44 });
  await signIn(page, 'dev-seller');
  await page.goto(`/my-listings/${draft.id}`);

  await openStep(page, 'Price');
  await getButton(page, 'Use current location').click();
  await getInput(page, 'Town or city').fill('Suva');
  await getInput(page, 'Region and country').fill('Fiji');
  await openStep(page, 'Review');
  await getButton(page, 'Publish').click();

  await expect(page.getByText('Your listing is live')).toBeVisible();
  expect(await getOwnListing('dev-seller', draft.id)).toMatchObject({
    country: 'other',
    locality: 'Suva',
    region: 'Fiji',
    // A private seller's position is rounded to hide their address.
    lat: -18.1,
  });
});

test('Sell yours takes a guest through sign-in to a new listing', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Sell yours').click();
  await chooseTestAccount(page, 'dev-seller');

  await expect(page.getByText('What are you selling?')).toBeVisible();
});

test('a draft whose sync was cut off by the app being killed is created once', async ({ page }) => {
  await signIn(page, 'dev-dealer');
  await page.goto('/my-listings');
  // The server applies the request, and its response never reaches the app.
  await page.route('**/api/v1/me/listings', (route) =>
    route.request().method() === 'POST' ? route.fetch() : route.fallback(),
  );
  await getButton(page, 'New listing').click();
  const creation = page.waitForRequest((request) => request.method() === 'POST');
  await getInput(page, 'Stock number').fill('KILLED1');
  const listingId: string = (await creation).postDataJSON().id;
  const getNewestDraft = async () => (await findOwnListings(''))[0];
  await expect.poll(getNewestDraft).toMatchObject({ id: listingId });
  await expect(page.getByText('Waiting to sync').last()).toBeVisible();
  await waitForStoredText(page, 'haulyard.outbox', 'KILLED1');
  const countBeforeRestart = await callApi('dev-dealer', 'GET', '/me/listings/counts');

  const context = page.context();
  await page.close();
  await (await context.newPage()).goto('/my-listings');

  await expect.poll(() => findOwnListings('KILLED1')).toMatchObject([{ id: listingId }]);
  expect(await callApi('dev-dealer', 'GET', '/me/listings/counts')).toEqual(countBeforeRestart);
});

test('an offline edit does not revive a listing sold meanwhile', async ({ page }) => {
  const listing = await publishListing('dev-dealer');
  await signIn(page, 'dev-dealer');
  await page.goto(`/my-listings/${listing.id}`);
  await openStep(page, 'Price');

  await setOnline(page, false);
  await getInput(page, 'Asking price').fill('90 000');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Waiting to sync')).toBeVisible();
  await callApi('dev-dealer', 'POST', `/me/listings/${listing.id}/mark-sold`);
  await setOnline(page, true);

  await expect(
    page.getByText("This listing has been sold, so it can't be changed.").last(),
  ).toBeVisible();
  await expect(getButton(page, 'Relist')).toBeVisible();
  expect(await getOwnListing('dev-dealer', listing.id)).toMatchObject({
    status: 'sold',
    price: '100000.00',
  });
});

test('a stock number that is already in use is shown and can be corrected', async ({ page }) => {
  await createDraft('dev-dealer', { stock_number: 'TAKEN1' });
  const draft = await createDraft('dev-dealer');
  await signIn(page, 'dev-dealer');
  await page.goto(`/my-listings/${draft.id}`);
  await openStep(page, 'Details');

  await getInput(page, 'Stock number').fill('TAKEN1');
  await expect(page.getByText(/is on another of your listings/).last()).toBeVisible();
  await getInput(page, 'Stock number').fill('TAKEN2');

  await expect(page.getByText('Draft saved')).toBeVisible();
  expect((await getOwnListing('dev-dealer', draft.id)).stock_number).toBe('TAKEN2');
});

test('a dealer reprices, sells and relists from My listings', async ({ page }) => {
  const listing = await publishListing('dev-dealer', {
    variant: 'Bigcab',
    stock_number: 'RELIST1',
  });
  await signIn(page, 'dev-dealer');
  await page.goto('/my-listings');
  await page.getByRole('searchbox').fill('relist1');
  const actionsButton = getButton(page, `Actions for ${listing.title}`);

  await actionsButton.click();
  await getButton(page, 'Change price').click();
  await getInput(page, 'Asking price').fill('95k');
  await getButton(page, 'Save price').click();
  await actionsButton.click();
  await getButton(page, 'Mark sold').click();
  await getButton(page, 'Yes, it’s sold').click();
  await actionsButton.click();
  await page.getByRole('button', { name: /^Relist, Start/ }).click();

  await expect(page.getByText('Draft saved')).toBeVisible();
  expect(await findOwnListings('RELIST1')).toMatchObject([
    { status: 'draft', price: '95000.00', photo_count: 1 },
    { status: 'sold', price: '95000.00' },
  ]);
});
