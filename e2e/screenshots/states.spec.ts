import { expect, type Page, test } from '@playwright/test';

import { dropRequests, emptyRequests, failRequests, stallRequests } from '../support/interception';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { signInAsNewDealer } from '../support/stockImport';

/** `apiPattern` matches the API requests that load the screen's content. */
type DataScreen = [name: string, path: string, apiPattern: RegExp];

// Every request for this ID is intercepted, so no record needs to have it.
const ID = '00000000-0000-4000-8000-000000000000';
const ID_PATTERN = new RegExp(ID);

const PUBLIC_SCREENS: DataScreen[] = [
  ['home', '/', /./],
  ['browse', '/browse/trucks', /./],
  ['results', '/search?make=Volvo', /./],
  ['parts', '/parts', /./],
  ['listing', `/listings/${ID}`, ID_PATTERN],
  ['dealer', `/dealers/${ID}`, ID_PATTERN],
  ['enquiry', `/enquire/${ID}`, ID_PATTERN],
  ['finance', `/finance/${ID}`, ID_PATTERN],
];

const ACCOUNT_LISTS: DataScreen[] = [
  ['watch-list', '/watch-list', /watchlist$/],
  ['alerts', '/alerts', /saved-searches$/],
  ['notifications', '/notifications', /notifications$/],
  ['want-to-buy', '/want-to-buy', /want-to-buy$/],
  ['orders', '/orders', /orders$/],
  ['my-listings', '/my-listings', /me\/listings$/],
  ['enquiries', '/enquiries', /by-listing$/],
  ['blocked-sellers', '/profile/blocked-sellers', /blocked-sellers$/],
  ['buyer-requests', '/buyer-requests', /want-to-buy(\/unanswered-count)?$/],
  ['stock-imports', '/stock-imports', /stock-imports$/],
  ['stock-import-keys', '/stock-import-keys', /stock-import-keys$/],
];

const ACCOUNT_DETAILS: DataScreen[] = [
  ['profile', '/profile', /me$/],
  ['saved-search', `/alerts/${ID}`, ID_PATTERN],
  ['want-to-buy-detail', `/want-to-buy/${ID}`, ID_PATTERN],
  ['buyer-request', `/buyer-requests/${ID}`, ID_PATTERN],
  ['checkout', `/checkout/${ID}/deposit`, ID_PATTERN],
  ['order', `/orders/${ID}`, ID_PATTERN],
  ['editor', `/my-listings/${ID}`, ID_PATTERN],
  ['enquiries-listing', `/enquiries/${ID}`, /enquiries$/],
  ['stock-import-rows', `/stock-imports/${ID}/rows/created`, ID_PATTERN],
  ['stock-import-columns', `/stock-imports/${ID}/columns`, ID_PATTERN],
  ['stock-import', `/stock-imports/${ID}`, ID_PATTERN],
];

// Each test has its own account.
test.describe.configure({ mode: 'parallel' });

async function captureUnloadedStates(page: Page, name: string, path: string, apiPattern: RegExp) {
  await stallRequests(page, apiPattern);
  await page.goto(path);
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeAttached();
  await captureScreen(page, `${name}-loading`);

  await failRequests(page, apiPattern);
  await page.reload();
  await captureWhenVisible(page, /We couldn’t load/, `${name}-error`);

  await dropRequests(page, apiPattern);
  await page.reload();
  await captureWhenVisible(page, /You’re offline/, `${name}-offline`);
}

for (const [name, path, apiPattern] of PUBLIC_SCREENS) {
  test(`${name} states`, ({ page }) => captureUnloadedStates(page, name, path, apiPattern));
}

for (const [name, path, apiPattern] of ACCOUNT_LISTS) {
  test(`${name} states`, async ({ page }) => {
    await page.goto(path);
    await captureWhenVisible(page, 'Sign in or register', `${name}-signed-out`);

    await signInAsNewDealer(page);
    await captureUnloadedStates(page, name, path, apiPattern);

    await emptyRequests(page, apiPattern);
    await page.reload();
    await captureWhenVisible(page, /^(No |Nothing |List your first)/, `${name}-empty`);
  });
}

for (const [name, path, apiPattern] of ACCOUNT_DETAILS) {
  test(`${name} states`, async ({ page }) => {
    await signInAsNewDealer(page);
    await captureUnloadedStates(page, name, path, apiPattern);
  });
}
