import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { API_ORIGIN } from './support/environment';
import { createEmailAddress, readMailedCode } from './support/signIn';
import { listWebsitePages } from './support/website';

for (const width of [320, 1440]) {
  test.describe(`at ${width} px`, () => {
    test.use({ viewport: { width, height: 900 } });

    test('axe finds no serious violation on any page', async ({ page }) => {
      test.slow();
      for (const [name, url] of Object.entries(await listWebsitePages())) {
        await page.goto(url);
        const { violations } = await new AxeBuilder({ page }).analyze();
        const serious = violations.filter(
          ({ impact }) => impact === 'serious' || impact === 'critical',
        );
        expect
          .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
            name,
          )
          .toEqual([]);
      }
    });

    test('no page is wider than the window', async ({ page }) => {
      for (const [name, url] of Object.entries(await listWebsitePages())) {
        await page.goto(url);
        expect.soft(await page.evaluate('document.documentElement.scrollWidth'), name).toBe(width);
      }
    });
  });
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a visitor searches, filters and sends an enquiry', async ({ page }) => {
    await page.goto(API_ORIGIN);
    await page.getByRole('searchbox').fill('kenworth');
    await page.getByRole('button', { name: 'Search' }).click();
    await page.getByText('Filters · 1').click();
    await page.getByRole('checkbox', { name: /^T909/ }).check();
    await page.getByRole('button', { name: 'Apply filters' }).click();
    await expect(
      page.getByRole('heading', { level: 3 }).filter({ hasNotText: 'T909' }),
    ).toHaveCount(0);

    await page.getByRole('heading', { level: 3 }).first().click();
    await page.getByLabel('Your name').fill('Pat Quinn');
    await page.getByLabel('Phone or email').fill('pat@example.com');
    await page.getByRole('button', { name: 'Send message' }).click();

    await expect(page.getByText('Message sent')).toBeVisible();
  });

  test('a visitor changes the order from the sort menu', async ({ page }) => {
    await page.goto(`${API_ORIGIN}/trucks`);

    await page.locator('summary', { hasText: 'Newest first' }).click();
    await page.getByRole('link', { name: 'Lowest price' }).click();

    await expect(page.locator('summary', { hasText: 'Lowest price' })).toBeVisible();
  });

  test('a user signs in and deletes their account', async ({ page }) => {
    const email = createEmailAddress();
    await page.goto(`${API_ORIGIN}/delete-account`);

    await page.getByRole('link', { name: 'Sign in to continue' }).click();
    await page.getByLabel('Email').fill(email);
    await page.getByRole('button', { name: 'Email me a code' }).click();
    await page.getByLabel('Code').fill(await readMailedCode(email));
    await page.getByRole('button', { name: 'Sign in' }).click();
    await page.getByRole('button', { name: 'Delete my account' }).click();

    await expect(page.getByText('Your account has been deleted')).toBeVisible();
  });
});
