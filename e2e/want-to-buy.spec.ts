import { expect, test } from '@playwright/test';

import { publishListing } from './support/api';
import { createEmailAddress, signIn } from './support/signIn';

test('acceptance check 8: the buyer sees a dealer’s response in the request detail', async ({
  page,
  browser,
}) => {
  const listing = await publishListing('dev-dealer', { make: 'Mack', model: 'Titan', year: 2021 });
  await signIn(page, createEmailAddress());
  await page.goto('/want-to-buy');
  await page.getByRole('button', { name: 'Post a request' }).click();
  await page.getByRole('button', { name: /^Make/ }).click();
  await page.getByRole('searchbox').fill('Mack');
  await page.getByRole('radio', { name: 'Mack' }).click();
  await page.getByRole('button', { name: /^Model/ }).click();
  await page.getByRole('radio', { name: 'Titan' }).click();
  await page.getByLabel('Notes').fill('For a triple road train.');
  await page.getByRole('button', { name: 'Post request' }).click();
  await expect(page.getByText('No responses yet')).toBeVisible();

  const dealerPage = await (await browser.newContext()).newPage();
  await signIn(dealerPage, 'dev-dealer');
  await dealerPage.goto('/');
  await dealerPage.getByRole('button', { name: 'Open menu' }).click();
  await dealerPage.getByText('Buyer requests').click();
  await dealerPage
    .getByRole('button', { name: /For a triple road train/ })
    .first()
    .click();
  await dealerPage.getByRole('radio', { name: listing.title }).first().click();
  await dealerPage.getByLabel('Note to the buyer').fill('Rated to 160 tonnes.');
  await dealerPage.getByRole('button', { name: 'Send response' }).click();
  await expect(dealerPage.getByText('Response sent to the buyer')).toBeVisible();

  await expect(page.getByText('Rated to 160 tonnes.')).toBeVisible();
  await expect(page.getByText('Central West Trucks')).toBeVisible();
  await page.getByRole('button', { name: listing.title }).click();
  await expect(page).toHaveURL(new RegExp(listing.id));
});
