import type { FileChooser, Page } from '@playwright/test';
import path from 'node:path';

import { PHOTO_PATH } from './api';
import { openStep } from './editor';
import { REPOSITORY_ROOT } from './environment';
import { getButton } from './locators';

export const VIDEO_PATH = path.join(REPOSITORY_ROOT, 'e2e/fixtures/truck.mp4');
/** The PUT to the staging stand-in. */
export const UPLOAD_URL_PATTERN = '**/dev/uploads/*';

export async function openPhotosStep(page: Page, listingId: string) {
  await page.goto(`/my-listings/${listingId}`);
  await openStep(page, 'Photos');
}

/** Presses the button that opens the picker, and chooses `files` in it. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooserPromise).setFiles(files);
}

export async function addPhotos(page: Page, photoCount: number) {
  await chooseFiles(page, 'Library', Array<string>(photoCount).fill(PHOTO_PATH));
}
