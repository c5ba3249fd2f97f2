import { expect, test } from '@playwright/test';

import {
  deleteSavedSearches,
  saveSearchAndRegisterToken,
  setPushPermission,
} from '../support/alerts';
import { callApi, publishListing, type Schemas } from '../support/api';
import { fulfillRequests } from '../support/interception';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { createEmailAddress, signIn } from '../support/signIn';

const RESULTS_PATH = '/search?q=kenworth+prime+mover+under+400k';
const HOUR_MS = 60 * 60 * 1000;
const SAVED_QUERIES = [
  { query: 'turbo', filters: { category: ['parts'], fits_make: ['Mack'] }, instant_push: false },
  { query: 'isuzu tipper under 150k near dubbo', weekly_digest: false },
  { query: 'kenworth prime mover', filters: { year_min: 2015, price_max: '400000' } },
];
const NOTIFICATIONS = [
  ['search_match', 'New match: Kenworth prime movers', '2019 Kenworth T909 · $379,500 · Dubbo'],
  [
    'dealer_response',
    'Central West Trucks responded',
    'For your Mack Titan request: 2021 Mack Titan',
  ],
  ['price_drop', 'Price drop: 2022 Scania R540', 'Now $286,000, down from $299,000'],
  ['search_match', '4 new matches: Isuzu tippers near Dubbo', '2021 Isuzu NPR 45-155 and 3 more'],
  ['enquiry', 'Enquiry from Alex Nguyen', 'Is the Hino still available? I can inspect on Friday.'],
].map(([kind, title, body], index) => ({
  id: String(index),
  kind,
  title,
  body,
  is_read: index > 1,
  created_at: new Date(Date.now() - index ** 3 * HOUR_MS).toISOString(),
}));

test('saving a search, and its push', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await page.goto(RESULTS_PATH);
  await saveSearchAndRegisterToken(page);
  await captureScreen(page, 'save-search');

  await page.getByRole('button', { name: 'Done' }).click();
  await publishListing('dev-dealer');
  await captureWhenVisible(page, /^New match:/, 'push-toast');
});

test('saving a search with notifications refused', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await setPushPermission(page, 'denied');
  await page.goto(RESULTS_PATH);
  await page.getByRole('button', { name: 'Save search' }).click();
  await captureWhenVisible(page, 'Search saved', 'save-search-permission-refused');
});

test('alerts', async ({ page, context }) => {
  await deleteSavedSearches('dev-buyer-2');
  for (const search of SAVED_QUERIES) {
    await callApi('dev-buyer-2', 'POST', '/me/saved-searches', search);
  }
  await publishListing('dev-dealer');
  await signIn(page, 'dev-buyer-2');
  await setPushPermission(page, 'granted');
  await page.goto('/alerts');
  await captureWhenVisible(page, /^\d+ new match/, 'alerts');

  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Weekly digest' }).first().click();
  await captureScreen(page, 'alerts-waiting-to-sync');
  await context.setOffline(false);

  await page
    .getByRole('button', { name: /^Rename or delete/ })
    .first()
    .click();
  await captureScreen(page, 'alerts-edit');
  await page.getByRole('button', { name: 'Delete search' }).click();
  await captureScreen(page, 'alerts-delete');
});

test('a saved search’s new matches', async ({ page }) => {
  await deleteSavedSearches('dev-buyer');
  const search = await callApi<Schemas['SavedSearch']>('dev-buyer', 'POST', '/me/saved-searches', {
    query: 'kenworth k200',
  });
  const listing = await publishListing('dev-dealer');
  await signIn(page, 'dev-buyer');
  await page.goto(`/alerts/${search.id}`);
  await captureWhenVisible(page, listing.title, 'saved-search');

  await deleteSavedSearches('dev-buyer');
  await page.goto(`/alerts/${search.id}`);
  await captureWhenVisible(page, 'This search was deleted', 'saved-search-deleted');
});

test('notifications', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await fulfillRequests(page, /notifications$/, { count: 5, next: null, results: NOTIFICATIONS });
  await fulfillRequests(page, /notifications\/unread-count$/, { unread_count: 2 });
  await page.goto('/');
  const bell = page.getByRole('button', { name: 'Notifications, 2 unread' });
  await expect(bell).toBeVisible();
  await captureScreen(page, 'notifications-bell');

  await bell.click();
  await captureScreen(page, 'notifications');
});

test('a screen that fails to render', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await fulfillRequests(page, /notifications$/, { count: 1, next: null, results: [null] });
  await page.goto('/notifications');
  await captureWhenVisible(page, 'Start again', 'render-error');
});
