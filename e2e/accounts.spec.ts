import { expect, test } from '@playwright/test';

import { API_ORIGIN, APP_ORIGIN } from './support/environment';
import { createEmailAddress, readMailedCode, signIn } from './support/signIn';

test('a new user registers with the emailed code and returns to the same screen', async ({
  page,
}) => {
  const email = createEmailAddress();
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  page.on('websocket', (socket) => requestedUrls.push(socket.url()));
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign in or register' }).last().click();

  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await page.getByLabel('Code').fill(await readMailedCode(email));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page).toHaveURL(`${APP_ORIGIN}/profile`);
  await expect(page.getByText(email).first()).toBeVisible();
  // Every JWT starts with these characters.
  expect(requestedUrls.filter((url) => url.includes('eyJ'))).toEqual([]);
});

test('going back from the sign-in page leaves the user a guest', async ({ page }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign in or register' }).last().click();
  await page.waitForURL(`${API_ORIGIN}/accounts/sign-in`);

  await page.goBack();

  await expect(page.getByText('Your free account')).toBeVisible();
});

test('a buyer becomes a dealer', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await page.goto('/profile');
  await page.getByRole('button', { name: /^Become a dealer/ }).click();

  await page.getByRole('textbox', { name: 'Business name' }).fill('Orana Truck Sales');
  await page.getByLabel('Sales phone').fill('0255501234');
  await page.getByRole('checkbox', { name: 'Trailers' }).click();
  await page.getByRole('button', { name: /^Suburb or town/ }).click();
  await page.getByRole('searchbox').fill('2830');
  await page
    .getByRole('button', { name: /^Dubbo/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Create dealer profile' }).click();

  await expect(page.getByRole('button', { name: 'Dealer profile, Dubbo, NSW' })).toBeVisible();
});

test('deleting the account ends the session on a second device', async ({ page, browser }) => {
  const email = createEmailAddress();
  const secondPage = await (await browser.newContext()).newPage();
  await signIn(secondPage, email);
  await secondPage.goto('/profile');
  await expect(secondPage.getByText(email).first()).toBeVisible();
  await signIn(page, email);
  await page.goto('/profile/delete');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(secondPage.getByText(/Your session has ended/)).toBeVisible();
  await secondPage.context().close();
});
