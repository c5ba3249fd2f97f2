import { test } from '@playwright/test';

import { API_ORIGIN } from '../support/environment';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { createEmailAddress, readMailedCode } from '../support/signIn';
import { listWebsitePages } from '../support/website';

test('website on a phone', async ({ page }) => {
  test.slow();
  for (const [name, url] of Object.entries(await listWebsitePages())) {
    await page.goto(url);
    await captureScreen(page, `website-${name}`);
  }
});

test('website enquiry', async ({ page }) => {
  await page.goto(`${API_ORIGIN}/trucks`);
  await page.getByRole('heading', { level: 3 }).first().click();
  await page.getByRole('link', { name: 'Message' }).click();
  await page.getByLabel('Your name').fill('Pat Quinn');
  await page.getByLabel('Phone or email').fill('1234');
  await page.getByRole('button', { name: 'Send message' }).click();
  await captureWhenVisible(page, /with its area code/, 'website-enquiry-invalid');
  await page.getByLabel('Phone or email').fill('pat@example.com');
  await page.getByRole('button', { name: 'Send message' }).click();
  await captureWhenVisible(page, /Message sent/, 'website-enquiry-sent');
});

test('website account deletion', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto(`${API_ORIGIN}/delete-account/confirm`);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').fill(await readMailedCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await captureWhenVisible(page, 'Keep my account', 'website-delete-account-confirmation');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await captureWhenVisible(page, 'Your account has been deleted', 'website-account-deleted');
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
