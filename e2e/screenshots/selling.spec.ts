import { expect, type Page, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { callApi, createDraft, getOwnListing, publishListing, uploadPhoto } from '../support/api';
import { openStep, setOnline } from '../support/editor';
import { fulfillRequests, stallRequests } from '../support/interception';
import { getButton, getInput } from '../support/locators';
import { addPhotos, UPLOAD_URL_PATTERN } from '../support/media';
import { captureScreen, captureWhenVisible, scrollToText } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';

async function openAsDealer(page: Page, url: string) {
  await signIn(page, 'dev-dealer');
  await page.goto(url);
}

test('my listings and its sheets', async ({ page }) => {
  await openAsDealer(page, '/my-listings');
  await expect(page.getByTestId('listing-row').first()).toBeVisible();
  await captureScreen(page, 'my-listings');
  await setOnline(page, false);
  await captureScreen(page, 'my-listings-offline-cached');
  await setOnline(page, true);
  const activeRow = page.getByTestId('listing-row').filter({ hasText: 'Active' }).first();
  await activeRow
    .locator('..')
    .getByRole('button', { name: /^Actions for/ })
    .click();
  await captureScreen(page, 'my-listings-actions');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'my-listings-confirm-deletion');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Change price').click();
  await captureScreen(page, 'my-listings-change-price');
  await getButton(page, 'Close').click();
  await page.getByRole('searchbox').fill('zamboni');
  await captureWhenVisible(page, /Nothing matches/, 'my-listings-no-match');
});

test('a first listing', async ({ page, context }) => {
  await context.grantPermissions([]);
  await signIn(page, createEmailAddress());
  await page.goto('/my-listings');
  await getButton(page, 'New listing').click();
  await expect(getButton(page, 'Make')).toBeVisible();
  await captureScreen(page, 'editor-new');
  await getButton(page, 'Make').click();
  await captureScreen(page, 'editor-make-picker');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await page.getByRole('radio', { name: 'Parts' }).click();
  await captureScreen(page, 'editor-type-picker');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await captureScreen(page, 'editor-part');
  await openStep(page, 'Photos');
  await captureScreen(page, 'editor-photos-empty');
  await setOnline(page, false);
  await openStep(page, 'Price');
  await captureScreen(page, 'editor-price-offline');
  await setOnline(page, true);
  await getButton(page, 'Use current location').click();
  await page.getByText(/Location is off/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-location-refused');
  await openStep(page, 'Review');
  await captureScreen(page, 'editor-review-incomplete');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'editor-review-blocked');
});

test('a complete draft, step by step', async ({ page }) => {
  const draft = await createDraft('dev-dealer', {
    price: '286000',
    includes_gst: true,
    ecommerce_enabled: true,
    deposit_amount: '5000',
    axle_configuration: '6x4',
    transmission: 'manual_constant_mesh',
    power_hp: 600,
    gvm_kg: 26_000,
    gcm_kg: 97_000,
    registration_expires_on: '2027-08-31',
    specs: { Engine: 'Cummins X15' },
    description: 'One owner, B-double rated, with full service history.',
  });
  await uploadPhoto('dev-dealer', draft.id);
  await openAsDealer(page, `/my-listings/${draft.id}`);
  await captureWhenVisible(page, 'Draft saved', 'editor-details');
  await getButton(page, 'Add a specification').scrollIntoViewIfNeeded();
  await captureScreen(page, 'editor-specifications');
  await openStep(page, 'Photos');
  await captureScreen(page, 'editor-photos');
  await openStep(page, 'Price');
  await captureScreen(page, 'editor-price');
  await openStep(page, 'Review');
  await captureScreen(page, 'editor-review');
  await stallRequests(page, /upload-url$/);
  await openStep(page, 'Photos');
  await addPhotos(page, 2);
  await expect(page.getByTestId('photo-row')).toHaveCount(3);
  await openStep(page, 'Review');
  await captureScreen(page, 'editor-review-uploading');
  await getButton(page, 'Publish when ready').click();
  await captureScreen(page, 'editor-publish-uploading');
  await setOnline(page, false);
  await captureScreen(page, 'editor-publish-offline');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setOnline(page, true);
  await expect(page.getByText('Your listing is live')).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'editor-published');
});

test('a publication that waits for a failed upload', async ({ page }) => {
  await openAsDealer(page, `/my-listings/${(await createDraft('dev-dealer')).id}`);
  await stallRequests(page, /upload-url$/);
  await openStep(page, 'Photos');
  await addPhotos(page, 1);
  await openStep(page, 'Review');
  await getButton(page, 'Publish when ready').click();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await expect(getButton(page, 'Try again')).toBeVisible({ timeout: 40_000 });
  await captureScreen(page, 'editor-publish-upload-failed');
});

test('a refused edit', async ({ page }) => {
  const stockNumber = `K${randomUUID().slice(0, 6).toUpperCase()}`;
  await createDraft('dev-dealer', { stock_number: stockNumber });
  await openAsDealer(page, `/my-listings/${(await createDraft('dev-dealer')).id}`);
  await openStep(page, 'Details');
  await scrollToText(page, 'Stock number', 'center');
  await getInput(page, 'Stock number').fill(stockNumber);
  await captureWhenVisible(page, 'Not saved', 'editor-refused');
  await page.goto('/my-listings');
  await captureWhenVisible(page, 'Not saved', 'my-listings-refused');
});

test('the editor when signed out', async ({ page }) => {
  await page.goto(`/my-listings/${randomUUID()}`);
  await captureWhenVisible(page, 'Sign in or register', 'editor-signed-out');
});

test('a live, a sold and a removed listing', async ({ page }) => {
  const { id } = await publishListing('dev-dealer', {
    ecommerce_enabled: true,
    deposit_amount: '5000',
  });
  await openAsDealer(page, `/my-listings/${id}`);
  await openStep(page, 'Price');
  await getInput(page, 'Asking price').fill('9000');
  await captureScreen(page, 'editor-live-unsaved');
  await getButton(page, 'Save changes').click();
  await captureScreen(page, 'editor-deposit-error');

  await callApi('dev-dealer', 'POST', `/me/listings/${id}/mark-sold`);
  await expect(getButton(page, 'Relist')).toBeVisible();
  await captureScreen(page, 'editor-sold');

  await fulfillRequests(page, new RegExp(`/me/listings/${id}$`), {
    ...(await getOwnListing('dev-dealer', id)),
    status: 'removed',
    removal_reason: 'The photos show a different vehicle.',
  });
  await page.reload();
  await captureWhenVisible(page, /staff removed/, 'editor-removed');
});
