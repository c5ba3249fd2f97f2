import { type Page, test } from '@playwright/test';

import { API_ORIGIN } from '../support/environment';
import { fulfillRequests, dropRequests } from '../support/interception';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

test('sign-in pages', async ({ page }) => {
  await page.goto('/profile');
  await captureWhenVisible(page, 'Your free account', 'profile-signed-out');
  await clickButton(page, 'Sign in or register');
  await captureWhenVisible(page, 'Email me a code', 'sign-in-email');
  await page.getByLabel('Email').fill('alex@');
  await clickButton(page, 'Email me a code');
  await captureWhenVisible(page, /Enter an email address/, 'sign-in-email-invalid');
  await page.getByLabel('Email').fill(createEmailAddress());
  await clickButton(page, 'Email me a code');
  await captureWhenVisible(page, 'Check your email', 'sign-in-code');
  await page.getByLabel('Code').fill('12345');
  await clickButton(page, 'Sign in');
  await captureWhenVisible(page, /That code isn’t right/, 'sign-in-code-invalid');
  await page.goto('/profile/details');
  await captureWhenVisible(page, 'Sign in to continue', 'profile-details-signed-out');
  await page.goto(`${API_ORIGIN}/accounts/authorize`);
  await captureWhenVisible(page, 'Start from the app', 'sign-in-invalid-link');
});

test('dealer’s profile', async ({ page }) => {
  await signIn(page, 'dev-dealer');
  await page.goto('/profile');
  await captureWhenVisible(page, 'Dealer profile', 'profile-dealer');
  await clickButton(page, 'Open menu');
  await captureScreen(page, 'drawer-signed-in');
  await page.goto('/profile/dealer');
  await captureWhenVisible(page, 'Business name', 'dealer-profile');
  await page.getByRole('button', { name: 'Use current location' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dealer-profile-yard');
  await clickButton(page, 'Use current location');
  await page.getByRole('button', { name: 'Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dealer-profile-location-refused');
});

test('buyer’s profile', async ({ page }) => {
  await signIn(page, 'dev-buyer');
  await page.goto('/profile/details');
  await captureWhenVisible(page, 'You sign in with this email', 'profile-details');
  await page.getByRole('textbox', { name: 'Phone' }).fill('1234');
  await clickButton(page, 'Save');
  await captureWhenVisible(page, /with its area code/, 'profile-details-invalid');
  await page.goto('/profile/dealer');
  await captureWhenVisible(page, 'Dealers get a public page', 'dealer-profile-new');
  await clickButton(page, 'Create dealer profile');
  await captureWhenVisible(page, 'Enter your business name', 'dealer-profile-invalid');
  await page.goto('/profile/notifications');
  await captureWhenVisible(page, 'Price drops', 'notification-settings');
  await page.goto('/profile/privacy');
  await captureWhenVisible(page, 'Your watch list is private', 'privacy');
  await page.goto('/profile/delete');
  await captureWhenVisible(page, 'Paid orders are kept', 'delete-account');
  await clickButton(page, 'Delete my account');
  await captureWhenVisible(page, 'Delete for good', 'delete-account-confirmation');
});

test('profile with an unsynced change', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await page.goto('/profile');
  await clickButton(page, /^Your details/);
  await dropRequests(page);
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Taylor');
  await page.getByRole('textbox', { name: 'Phone' }).fill('1234');
  await clickButton(page, 'Save');
  await captureWhenVisible(page, 'Waiting to sync', 'profile-waiting-to-sync');
  await clickButton(page, 'Sign out');
  await captureWhenVisible(page, /unsynced change/, 'sign-out-warning');
  await clickButton(page, 'Stay signed in');
  await page.unrouteAll();
  await page.reload();
  await captureWhenVisible(page, /with its area code/, 'profile-refused-change');
});

test('expired session', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await fulfillRequests(page, /\/me$|\/auth\/refresh$/, { errors: [] }, 401);
  await page.goto('/profile');
  await captureWhenVisible(page, /Your session has ended/, 'session-expired');
});
