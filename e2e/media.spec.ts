import { expect, type Page, test } from '@playwright/test';

import {
  callApi,
  createDraft,
  getOwnListing,
  PHOTO_PATH,
  type Schemas,
  uploadPhoto,
} from './support/api';
import {
  addPhotos,
  chooseFiles,
  openPhotosStep,
  UPLOAD_URL_PATTERN,
  VIDEO_PATH,
} from './support/media';
import { signIn } from './support/signIn';

const ACCOUNT = 'dev-dealer-2';

let listingId: string;

test.beforeEach(async ({ page }) => {
  listingId = (await createDraft(ACCOUNT)).id;
  await signIn(page, ACCOUNT);
});

const getMedia = async () => (await getOwnListing(ACCOUNT, listingId)).media;
const getMediaIds = async () => (await getMedia()).map(({ id }) => id);
const getUploadStates = async () => (await getMedia()).map((item) => item.upload_state);

/** Draws a JPEG of the given size, whose EXIF orientation says to turn it a quarter clockwise. */
async function createSidewaysJpeg(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/jpeg'),
    { width, height },
  );
  const content = Buffer.from(dataUrl.split(',')[1] ?? '', 'base64');
  const orientationSegment = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  const buffer = Buffer.concat([content.subarray(0, 2), orientationSegment, content.subarray(2)]);
  return { name: 'sideways.jpg', mimeType: 'image/jpeg', buffer };
}

test('uploads finish once after the app is killed during them', async ({ page }) => {
  await page.route(UPLOAD_URL_PATTERN, () => {});
  await openPhotosStep(page, listingId);
  await addPhotos(page, 4);
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await expect.poll(getUploadStates).toEqual(Array(3).fill('pending'));
  const startedIds = await getMediaIds();

  await page.goto('/metadata.json');
  await page.unroute(UPLOAD_URL_PATTERN);
  await page.goto('/');

  await expect.poll(getUploadStates).toEqual(Array(4).fill('uploaded'));
  expect((await getMediaIds()).slice(0, 3)).toEqual(startedIds);
});

test('photos chosen offline upload on reconnection', async ({ page, context }) => {
  await openPhotosStep(page, listingId);
  await context.setOffline(true);
  await addPhotos(page, 2);
  await expect(page.getByText('Waiting for signal')).toHaveCount(2);

  await context.setOffline(false);

  await expect.poll(getUploadStates).toEqual(['uploaded', 'uploaded']);
  await expect(page.getByText('Uploaded', { exact: true })).toBeVisible();
});

test('a sideways 12-megapixel photo is uploaded upright at 2048 px', async ({ page }) => {
  await openPhotosStep(page, listingId);

  await chooseFiles(page, 'Camera', await createSidewaysJpeg(page, 4032, 3024));

  await expect.poll(getMedia).toMatchObject([{ width: 1536, height: 2048 }]);
});

test('a video is uploaded and gets a poster', async ({ page }) => {
  await openPhotosStep(page, listingId);

  await chooseFiles(page, 'Choose a video', VIDEO_PATH);

  await expect.poll(getMedia).toMatchObject([{ type: 'video', duration_seconds: 8 }]);
  await expect(page.getByTestId('video-row').locator('img[src$="card.webp"]')).toBeVisible();
});

test('dragging a photo to the top makes it the cover', async ({ page }) => {
  for (let index = 0; index < 3; index += 1) await uploadPhoto(ACCOUNT, listingId);
  const [firstId, secondId, thirdId] = await getMediaIds();
  await openPhotosStep(page, listingId);
  const firstHandle = await page.getByRole('button', { name: 'Move photo 1' }).boundingBox();
  const draggedRow = page.getByTestId('photo-row').last().locator('..');

  await page.getByRole('button', { name: 'Move photo 3' }).hover();
  await page.mouse.down();
  await expect(draggedRow).not.toHaveCSS('box-shadow', 'none');
  await page.mouse.move(firstHandle!.x + 20, firstHandle!.y, { steps: 20 });
  await page.mouse.up();

  await expect.poll(getMediaIds).toEqual([thirdId, firstId, secondId]);
});

test('a deleted photo leaves the listing', async ({ page }) => {
  await uploadPhoto(ACCOUNT, listingId);
  await openPhotosStep(page, listingId);

  await page.getByRole('button', { name: 'Delete photo 1' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('No photos yet')).toBeVisible();
  await expect.poll(getMedia).toEqual([]);
});

test('a dealer changes their logo', async ({ page }) => {
  const getLogoUrl = async () =>
    (await callApi<Schemas['Profile']>(ACCOUNT, 'GET', '/me')).dealer?.logo_url;
  const previousUrl = await getLogoUrl();
  await page.goto('/profile/dealer');

  await chooseFiles(page, previousUrl ? 'Change logo' : 'Add a logo', PHOTO_PATH);

  await expect.poll(getLogoUrl).not.toBe(previousUrl);
  await expect(page.locator(`img[src="${await getLogoUrl()}"]`).last()).toBeVisible();
});
