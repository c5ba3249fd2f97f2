import type { FileChooser, Page } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from './environment';

export const VIDEO_PATH = path.join(REPOSITORY_ROOT, 'e2e/fixtures/truck.mp4');
/** The PUT to the staging stand-in. */
export const UPLOAD_URL_PATTERN = '**/dev/uploads/*';

export async function openPhotosStep(page: Page, listingId: string) {
  await page.goto(`/my-listings/${listingId}`);
  await page.getByRole('tab', { name: 'Photos' }).click();
}

/** Presses the button that opens the picker, and chooses `files` in it. */
export async function chooseFiles(
  page: Page,
  buttonName: string,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await (await fileChooserPromise).setFiles(files);
}
