import { expect, type Page, test } from '@playwright/test';

import { callApi, publishListing, type Schemas } from './support/api';
import { dropRequests } from './support/interception';

const KM_PER_DEGREE_OF_LATITUDE = 111.195;
/** No demo stock is within 100 km of Birdsville. */
const REMOTE_POSITION = { latitude: -25.9, longitude: 139.35 };

const getCards = (page: Page) => page.getByTestId('listing-card');
const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function searchFor(page: Page, text: string) {
  await page.goto('/');
  await pressButton(page, /^Search$/);
  await page.getByRole('searchbox').fill(text);
  await page.keyboard.press('Enter');
}

function publishNorthOfRemotePosition(distanceKm: number) {
  return publishListing('dev-dealer-2', {
    variant: `Radius ${distanceKm}`,
    postcode: '4482',
    lat: REMOTE_POSITION.latitude + distanceKm / KM_PER_DEGREE_OF_LATITUDE,
    lng: REMOTE_POSITION.longitude,
  });
}

test('acceptance check 1: a guest who browses Trucks, Tipper, Isuzu sees exactly the three Isuzu tippers', async ({
  page,
}) => {
  const tippers = await callApi<Schemas['SearchPage']>(
    null,
    'GET',
    '/listings?subcategory=tipper&make=Isuzu',
  );

  await page.goto('/');
  await pressButton(page, /^Trucks/);
  await pressButton(page, /^Tipper,/);
  await pressButton(page, 'Isuzu, 3');

  await expect(page.getByRole('heading', { name: '3 for sale' })).toBeVisible();
  await expect(getCards(page)).toHaveCount(3);
  await expect(getCards(page)).toContainText(tippers.results.map((tipper) => tipper.title));
});

test('acceptance check 2: a 100 km radius keeps a listing 10 km away and drops one 300 km away', async ({
  page,
  context,
}) => {
  await publishNorthOfRemotePosition(10);
  await publishNorthOfRemotePosition(300);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(REMOTE_POSITION);

  await page.goto('/search');
  await pressButton(page, 'Near you');
  await expect(getCards(page).filter({ hasText: 'Radius 300' })).toContainText('· 300 km');
  await pressButton(page, 'Filters');
  await page.getByRole('radio', { name: '100 km' }).click();
  await pressButton(page, /^Show 1 listing$/);

  await expect(getCards(page)).toHaveCount(1);
  await expect(getCards(page)).toContainText(/Radius 10.*· 10 km/);
});

test('acceptance check 3: with location denied, Near you asks for a postcode and the distance sort waits for it', async ({
  page,
}) => {
  const distanceSort = page.getByRole('radio', { name: 'Nearest first' });
  await page.goto('/');
  await pressButton(page, 'Near you');
  await expect(page.getByRole('searchbox', { name: 'Postcode, town or region' })).toBeVisible();
  await pressButton(page, /^Close$/);

  await pressButton(page, 'See all');
  await pressButton(page, /^Sort/);
  await expect(page.getByRole('radio', { name: 'Lowest price' })).toBeVisible();
  await expect(distanceSort).toHaveCount(0);
  await pressButton(page, /^Close$/);

  await pressButton(page, 'Near you');
  await page.getByRole('searchbox').fill('2830');
  await pressButton(page, /^Dubbo, NSW/);
  await pressButton(page, /^Sort/);
  await expect(distanceSort).toBeChecked();
});

test('a postcode in both countries offers both, and the choice survives a restart', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Near you');
  await page.getByRole('searchbox').fill('6011');

  await expect(page.getByRole('button', { name: /6011 · Australia/ }).first()).toBeVisible();
  await page
    .getByRole('button', { name: /6011 · New Zealand/ })
    .first()
    .click();
  await page.reload();

  await expect(page.getByRole('button', { name: /^Change location.*Wellington/ })).toBeVisible();
});

test('a typed phrase becomes chips that can be removed one at a time', async ({ page }) => {
  await searchFor(page, 'kenworth prime mover under 400k near dubbo');

  await pressButton(page, 'Remove Kenworth');

  await expect(page.getByRole('button', { name: /^Remove / })).toHaveText([
    /Prime Mover/,
    /km of Dubbo, NSW/,
    /Up to \$400,000/,
  ]);
});

test('a misspelt make finds results and says what was searched', async ({ page }) => {
  await searchFor(page, 'kenwoth');

  await expect(page.getByText(/Showing results for “kenworth”/i)).toBeVisible();
  await expect(getCards(page).first()).toContainText('Kenworth');
});

test('filters and scroll position survive opening a listing', async ({ page }) => {
  // No spec publishes an Iveco, so each card's name is unique.
  await page.goto('/search?make=Iveco');
  const thirdCardName = await getCards(page).nth(2).getAttribute('aria-label');
  const thirdCard = page.getByRole('button', { name: thirdCardName!, exact: true });

  await thirdCard.click();
  await expect(page).toHaveURL(/\/listings\//);
  await pressButton(page, /^Back$/);

  await expect(page.getByRole('button', { name: 'Remove Iveco' })).toBeVisible();
  await expect(thirdCard).toBeInViewport({ ratio: 0.5 });
});

test('the last results are shown after a restart without the server', async ({ page }) => {
  await page.goto('/search?subcategory=tipper&make=Isuzu');
  await expect(getCards(page)).toHaveCount(3);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('pageParams'));

  await dropRequests(page);
  await page.goto('/search?make=Volvo');

  await expect(page.getByText(/You’re offline. Showing your last results/)).toBeVisible();
  await expect(getCards(page)).toHaveCount(3);
});

test('a part is found by its number without the separators', async ({ page }) => {
  const parts = await callApi<Schemas['SearchPage']>(null, 'GET', '/parts');
  const part = parts.results.find(({ part_number }) => /\w-\w/.test(part_number))!;

  await page.goto('/parts');
  await page
    .getByRole('searchbox', { name: 'Part number' })
    .fill(part.part_number.replace(/\W/g, '').toLowerCase());

  const rows = page.getByTestId('listing-row').filter({ visible: true });
  await expect(rows.filter({ hasNotText: part.part_number })).toHaveCount(0);
  await expect(rows.first()).toContainText(part.title);
});
