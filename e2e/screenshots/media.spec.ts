import { expect, type Page, test } from '@playwright/test';

import { callApi, createDraft, type Schemas } from '../support/api';
import {
  addPhotos,
  chooseFiles,
  openPhotosStep,
  UPLOAD_URL_PATTERN,
  VIDEO_PATH,
} from '../support/media';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { signIn } from '../support/signIn';

const ACCOUNT = 'dev-dealer';

test.beforeEach(({ page }) => signIn(page, ACCOUNT));

/** Opens a copy of a demo listing, cut down to two photos so that new ones are in view. */
async function openDraftWithPhotos(page: Page) {
  const { results } = await callApi<{ results: Schemas['OwnListing'][] }>(
    ACCOUNT,
    'GET',
    '/me/listings?status=active',
  );
  const source = results.find((listing) => listing.photo_count >= 2);
  const copyUrl = `/me/listings/${source?.id}/copy`;
  const draft = await callApi<Schemas['OwnListingDetail']>(ACCOUNT, 'POST', copyUrl, {});
  for (const { id } of draft.media.slice(2)) await callApi(ACCOUNT, 'DELETE', `/media/${id}`);
  await openPhotosStep(page, draft.id);
}

test('empty, and camera access refused', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openPhotosStep(page, (await createDraft(ACCOUNT)).id);
  await captureScreen(page, 'media-empty');

  await page.getByRole('button', { name: 'Camera' }).click();
  await page.getByText('Camera access is off').scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-camera-refused');
});

test('failed and uploading', async ({ page }) => {
  await page.route(UPLOAD_URL_PATTERN, (route) => route.abort());
  await openDraftWithPhotos(page);
  await addPhotos(page, 1);
  await captureWhenVisible(page, 'Upload failed', 'media-failed');

  await page.route(UPLOAD_URL_PATTERN, () => {});
  await addPhotos(page, 1);
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 4' })).toBeVisible();
  await captureScreen(page, 'media-uploading');
});

test('offline', async ({ page, context }) => {
  await openDraftWithPhotos(page);
  await expect(page.getByText('Cover', { exact: true })).toBeVisible();
  await context.setOffline(true);
  await addPhotos(page, 1);
  await captureWhenVisible(page, 'Waiting for signal', 'media-offline');
});

test('video, and moving a photo without a drag', async ({ page }) => {
  await openDraftWithPhotos(page);
  await chooseFiles(page, 'Choose a video', VIDEO_PATH);
  await page.getByText('0:08').scrollIntoViewIfNeeded();
  await captureScreen(page, 'media-video');

  await page.getByRole('button', { name: 'Move photo 2' }).click();
  await captureScreen(page, 'media-move-photo');
});

test('dealer logo', async ({ page }) => {
  await page.goto('/profile/dealer');
  await captureWhenVisible(page, /^Logo$/, 'media-dealer-logo');
});
