import { expect, type Page, test } from '@playwright/test';

import {
  fulfillRequests,
  dropRequests,
  emptyRequests,
  failRequests,
  stallRequests,
} from '../support/interception';
import { captureScreen, captureWhenVisible, scrollToText } from '../support/screenshots';

const DUBBO = { latitude: -32.245, longitude: 148.605 };
const PHRASE_PATH = '/search?q=prime mover near dubbo';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 300);
  await page.mouse.wheel(0, distance);
}

test('home', async ({ page, context }) => {
  await page.goto('/');
  await captureWhenVisible(page, /\d for sale/, 'home-first-launch');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(DUBBO);
  await pressButton(page, 'Near you');
  await captureWhenVisible(page, 'See everything nearby', 'home');
  await scrollDown(page, 600);
  await captureScreen(page, 'home-scrolled');
  await pressButton(page, 'Open menu');
  await captureScreen(page, 'drawer');
});

test('home offline with earlier content', async ({ page, context }) => {
  await page.goto('/');
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await captureWhenVisible(page, /Showing listings from/, 'home-offline-cached');
});

test('home without listings', async ({ page }) => {
  await emptyRequests(page, /listings$/);
  await page.goto('/');
  await scrollToText(page, 'Nothing is listed yet. Check back soon.', 'center');
  await captureScreen(page, 'home-empty');
});

test('location prompt', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Near you');
  await captureWhenVisible(page, /Location access is off/, 'location-denied');
  await page.getByRole('searchbox').fill('6011');
  await captureWhenVisible(page, /6011 · New Zealand/, 'location-postcode');
});

test('location prompt states', async ({ page }) => {
  const input = page.getByRole('searchbox');
  await page.goto('/');
  await pressButton(page, 'Near you');
  await stallRequests(page, /localities$/);
  await input.fill('Dub');
  await captureScreen(page, 'location-loading');
  await failRequests(page, /localities$/);
  await input.fill('Dubb');
  await captureWhenVisible(page, /We couldn’t load/, 'location-error');
  await dropRequests(page, /localities$/);
  await input.fill('Dubbo');
  await captureWhenVisible(page, /You’re offline/, 'location-offline');
  await emptyRequests(page, /localities$/);
  await input.fill('Dubbox');
  await captureWhenVisible(page, 'No places found', 'location-empty');
});

test('browse without listings', async ({ page }) => {
  await fulfillRequests(page, /browse$/, { count: 0, level: 'make', children: [] });
  await page.goto('/browse/trucks/tipper');
  await captureWhenVisible(page, 'None for sale right now', 'browse-empty');
});

test('browse', async ({ page }) => {
  await page.goto('/browse');
  await captureWhenVisible(page, /\d for sale/, 'browse');
  await pressButton(page, /^Trucks/);
  await captureWhenVisible(page, 'Prime Mover', 'browse-types');
  await pressButton(page, /^Prime Mover/);
  await captureWhenVisible(page, /^Kenworth$/, 'browse-makes');
  await pressButton(page, /^Kenworth/);
  await captureWhenVisible(page, /^T909$/, 'browse-models');
});

test('search', async ({ page }) => {
  await page.goto('/search/new');
  await page.getByRole('searchbox').fill('kenworth t');
  await captureWhenVisible(page, /^Kenworth T909$/, 'search-suggestions');
  await page.getByRole('searchbox').fill('izuzu tiper');
  await page.keyboard.press('Enter');
  await captureWhenVisible(page, /Showing results for/, 'results-corrected');
  await pressButton(page, /^Search,/);
  await pressButton(page, 'Clear search');
  await captureWhenVisible(page, 'Recent searches', 'search-recent');
});

test('results and filters', async ({ page }) => {
  await page.goto(PHRASE_PATH);
  await captureWhenVisible(page, 'Nearest first', 'results');
  await pressButton(page, /^Sort/);
  await captureScreen(page, 'results-sort');
  await pressButton(page, /^Close$/);
  await pressButton(page, /^Filters/);
  await page.getByRole('checkbox', { name: /^Kenworth/ }).click();
  await captureWhenVisible(page, 'T909', 'filters');
  await pressButton(page, /^Axles and transmission/);
  await scrollDown(page, 2000);
  await captureScreen(page, 'filters-scrolled');
  await pressButton(page, 'Reset');
  await pressButton(page, /^See all/);
  await captureScreen(page, 'filters-sheet');
});

test('filters states', async ({ page }) => {
  await stallRequests(page, /facets$/);
  await page.goto('/search/filters?make=Volvo');
  await captureWhenVisible(page, 'Body type', 'filters-loading');
  await failRequests(page, /facets$/);
  await page.reload();
  await captureWhenVisible(page, /We can’t count/, 'filters-error');
});

test('filter ranges', async ({ page }) => {
  await page.goto('/search/filters');
  await page.getByLabel('Price, minimum').fill('400k');
  await page.getByLabel('Price, maximum').fill('90k');
  await scrollToText(page, 'Condition', 'end');
  await captureWhenVisible(page, 'The minimum is above the maximum', 'filters-invalid');
  await page.getByLabel('Year, minimum').click();
  await captureScreen(page, 'filters-year');
});

test('results without matches', async ({ page }) => {
  await page.goto('/search?q=kenworth t909 under 50k near dubbo');
  await captureWhenVisible(page, 'Nothing matches right now', 'results-empty');
});

test('results offline with earlier results', async ({ page, context }) => {
  await page.goto(PHRASE_PATH);
  await expect(page.getByText('Nearest first')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await captureWhenVisible(page, /Showing results from/, 'results-offline-cached');
});

test('map', async ({ page }) => {
  await page.goto('/search');
  await pressButton(page, /^Map$/);
  await expect(page.getByRole('button', { name: /in this area/ }).first()).toBeVisible();
  await captureScreen(page, 'map-country');

  await page.goto('/search?q=volvo within 900 km of dubbo');
  await pressButton(page, /^Map$/);
  await pressButton(page, /^Listing, /);
  await expect(page.getByTestId('listing-row').filter({ visible: true })).toHaveCount(1);
  await captureScreen(page, 'map-card');

  await page.goto('/search?q=within 25 km of tamworth');
  await pressButton(page, /^Map$/);
  await pressButton(page, /at one yard/);
  await captureWhenVisible(page, /listings in /, 'map-yard');
});

test('map states', async ({ page }) => {
  await stallRequests(page, /pins$/);
  await page.goto('/search');
  await pressButton(page, /^Map$/);
  await captureScreen(page, 'map-loading');
  await failRequests(page, /pins$/);
  await page.reload();
  await pressButton(page, /^Map$/);
  await captureWhenVisible(page, /We couldn’t load/, 'map-error');
  await dropRequests(page, /pins$/);
  await page.reload();
  await pressButton(page, /^Map$/);
  await captureWhenVisible(page, /You’re offline/, 'map-offline');
  await fulfillRequests(page, /pins$/, { count: 0, bounds: null, pins: [] });
  await page.reload();
  await pressButton(page, /^Map$/);
  await captureWhenVisible(page, 'No matches in this area', 'map-empty');
});

test('parts', async ({ page }) => {
  await page.goto('/parts');
  await captureWhenVisible(page, 'Newest first', 'parts');
  await page.getByRole('searchbox', { name: 'Part number' }).fill('ZZ-000-ZZ');
  await captureWhenVisible(page, 'Nothing matches right now', 'parts-empty');
});

test('not found', async ({ page }) => {
  await page.goto('/no-such-page');
  await captureWhenVisible(page, 'Go to Home', 'not-found');
});
