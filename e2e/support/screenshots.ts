import { expect, type Page, test } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from './environment';

// Longer than the app's longest transition and image fade.
const SETTLE_TIMEOUT_MS = 700;

/** Writes screenshots/<width>x<height>/<name>.png. */
export async function captureScreen(page: Page, name: string) {
  const sizeName = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(SETTLE_TIMEOUT_MS);
  await page.screenshot({
    path: path.join(REPOSITORY_ROOT, 'screenshots', sizeName, `${name}.png`),
  });
}

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();
  await captureScreen(page, name);
}

export async function scrollToText(page: Page, text: string, block: ScrollLogicalPosition) {
  await page
    .getByText(text, { exact: true })
    .filter({ visible: true })
    .last()
    .evaluate((element, position) => element.scrollIntoView({ block: position }), block);
}
