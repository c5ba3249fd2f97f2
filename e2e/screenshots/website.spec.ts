import { test } from '@playwright/test';

import { captureScreen } from '../support/screenshots';
import { listWebsitePages } from '../support/website';

test('website on a phone', async ({ page }) => {
  test.slow();
  for (const [name, url] of Object.entries(await listWebsitePages())) {
    await page.goto(url);
    await captureScreen(page, `website-${name}`);
  }
});

test.describe(() => {
  test.use({ viewport: { width: 1440, height: 1100 }, deviceScaleFactor: 1 });

  test('website on a desktop', async ({ page }) => {
    test.slow();
    for (const [name, url] of Object.entries(await listWebsitePages())) {
      await page.goto(url);
      await captureScreen(page, `website-desktop-${name}`);
    }
  });
});
