import { expect, test } from '@playwright/test';
import path from 'node:path';

import { callApi, createDraft, uploadPhoto } from '../support/api';
import { REPOSITORY_ROOT } from '../support/environment';
import { openPhotosStep } from '../support/media';
import { captureScreen, captureWhenVisible, scrollToText } from '../support/screenshots';
import { signIn } from '../support/signIn';
import { watchListing } from '../support/watchList';

const SELLER = 'dev-dealer-2';
const PORTRAIT_PHOTO_PATH = path.join(REPOSITORY_ROOT, 'e2e/fixtures/truck-portrait.jpg');
const MAX_PHOTO_COUNT = 40;
const SETUP_TIMEOUT_MS = 240_000;
const PRICE_TEXT = /4,999,999/;

let listingId: string;

test.slow();

test.beforeAll(async () => {
  test.setTimeout(SETUP_TIMEOUT_MS);
  const draft = await createDraft(SELLER, {
    make: 'Mercedes-Benz',
    model: 'Actros',
    variant: '2663 StreamSpace 6x4 Road Train Pack',
    odometer_km: 1_888_888,
    axle_configuration: '10x6',
    transmission: 'manual_constant_mesh',
    power_hp: 630,
    gvm_kg: 41_000,
    gcm_kg: 250_000,
    stock_number: `WORKSHOP-${test.info().project.use.viewport?.width}`,
    price: '4999999',
    currency: 'NZD',
    includes_gst: true,
    ecommerce_enabled: true,
    deposit_amount: '499999',
    country: 'NZ',
    postcode: '4410',
  });
  listingId = draft.id;
  await uploadPhoto(SELLER, listingId, PORTRAIT_PHOTO_PATH);
  for (let photoCount = 1; photoCount < MAX_PHOTO_COUNT; photoCount++) {
    await uploadPhoto(SELLER, listingId);
  }
  await callApi(SELLER, 'POST', `/me/listings/${listingId}/publish`);
});

test.afterAll(() => callApi(SELLER, 'DELETE', `/me/listings/${listingId}`));

test('a buyer’s view of the longest title, highest price and most photos', async ({ page }) => {
  const tokens = await signIn(page, 'dev-buyer');
  await watchListing(tokens, listingId, { price_at_add: '5250000' });
  const paths = {
    results: '/search?make=Mercedes-Benz',
    'watch-list': '/watch-list',
    finance: `/finance/${listingId}`,
    checkout: `/checkout/${listingId}/deposit`,
    listing: `/listings/${listingId}`,
  };
  for (const [name, screenPath] of Object.entries(paths)) {
    await page.goto(screenPath);
    await captureWhenVisible(page, PRICE_TEXT, `extreme-${name}`);
  }
  await scrollToText(page, 'Odometer', 'center');
  await captureScreen(page, 'extreme-listing-scrolled');
  await page.getByRole('button', { name: /^Photo 1 of/ }).click();
  await captureScreen(page, 'extreme-listing-photo');
});

test('a seller’s view of the same listing', async ({ page }) => {
  await signIn(page, SELLER);
  await page.goto('/my-listings');
  await captureWhenVisible(page, PRICE_TEXT, 'extreme-my-listings');
  await openPhotosStep(page, listingId);
  await expect(page.getByText('40 of 40')).toBeVisible();
  await captureScreen(page, 'extreme-editor-photos');
});
