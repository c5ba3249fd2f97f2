import { expect, test } from '@playwright/test';

import { closeRequests, createRequest } from '../support/alerts';
import { callApi, type Schemas } from '../support/api';
import { captureScreen, captureWhenVisible } from '../support/screenshots';
import { signIn } from '../support/signIn';

const BUYER = 'dev-buyer-2';

async function createRequests() {
  await closeRequests(BUYER);
  await createRequest(BUYER, {
    category: 'trailers',
    country: 'NZ',
    max_price: '90000',
    currency: 'NZD',
  });
  await createRequest(BUYER, {
    category: 'trucks',
    subcategory: 'tipper',
    make: 'Hino',
    year_from: 2018,
    region: 'VIC',
  });
  return createRequest(BUYER, {
    category: 'trucks',
    subcategory: 'prime_mover',
    make: 'Kenworth',
    model: 'T909',
    year_from: 2015,
    year_to: 2022,
    max_price: '420000',
    region: 'NSW',
    notes: 'Road train rated, with a 50 inch sleeper. Needed before harvest.',
  });
}

test('the buyer’s requests', async ({ page }) => {
  const { id } = await createRequests();
  await signIn(page, BUYER);
  await page.goto(`/want-to-buy/${id}`);
  await captureWhenVisible(page, 'No responses yet', 'want-to-buy-detail-empty');

  const { results } = await callApi<{ results: Schemas['RankedListing'][] }>(
    'dev-dealer',
    'GET',
    `/want-to-buy/${id}/listings`,
  );
  await callApi('dev-dealer', 'POST', `/want-to-buy/${id}/responses`, {
    listing_id: results[0]?.id,
    note: 'Just traded, with a fresh rebuild. You can see it any day this week.',
  });
  await captureWhenVisible(page, 'Just traded', 'want-to-buy-detail');
  await page.getByRole('button', { name: 'Close request' }).click();
  await captureScreen(page, 'want-to-buy-close');

  await page.goto('/want-to-buy');
  await captureWhenVisible(page, '1 response', 'want-to-buy');
});

test('the request form', async ({ page }) => {
  await signIn(page, BUYER);
  await page.goto('/want-to-buy/new');
  await expect(page.getByLabel('Year from')).toBeVisible();
  await captureScreen(page, 'want-to-buy-form');

  await page.getByLabel('Year from').fill('2020');
  await page.getByLabel('Year to').fill('2015');
  await page.getByRole('button', { name: 'Post request' }).click();
  await captureScreen(page, 'want-to-buy-form-invalid');
  await page.getByText('Dealers see these notes').scrollIntoViewIfNeeded();
  await captureScreen(page, 'want-to-buy-form-end');
});

test('the dealer’s feed and response', async ({ page }) => {
  await createRequests();
  await signIn(page, 'dev-dealer');
  await page.goto('/buyer-requests');
  const requestCard = page.getByRole('button', { name: /Road train rated/ });
  await expect(requestCard).toBeVisible();
  await captureScreen(page, 'buyer-requests');

  await requestCard.click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'buyer-request-response');
  await page.getByRole('button', { name: /^See all/ }).click();
  await captureScreen(page, 'buyer-request-stock');
});

test('a closed request', async ({ page }) => {
  const { id } = await createRequests();
  await closeRequests(BUYER);
  await page.goto(`/buyer-requests/${id}`);
  await captureWhenVisible(page, 'Sign in to respond', 'buyer-request-signed-out');

  await signIn(page, 'dev-dealer');
  await page.goto(`/buyer-requests/${id}`);
  await captureWhenVisible(page, 'no longer open', 'buyer-request-closed');
});

test('a buyer’s closed request, and the dealers’ feed', async ({ page }) => {
  const { id } = await createRequests();
  await closeRequests(BUYER);
  await signIn(page, BUYER);
  await page.goto(`/want-to-buy/${id}`);
  await captureWhenVisible(page, 'Dealers no longer see', 'want-to-buy-detail-closed');

  await page.goto('/buyer-requests');
  await captureWhenVisible(page, 'For dealers', 'buyer-requests-not-dealer');
});
