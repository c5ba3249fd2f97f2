import { expect, type Locator, type Page } from '@playwright/test';

import type { Schemas } from './api';
import { API_ORIGIN } from './environment';

export async function watchListing(
  tokens: Schemas['TokenPair'],
  listingId: string,
  body: Schemas['WatchInputRequest'] = {},
) {
  const response = await fetch(`${API_ORIGIN}/api/v1/me/watchlist/${listingId}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${tokens.access_token}` },
    body: JSON.stringify(body),
  });
  expect(response.status).toBe(200);
}

/** Home stays mounted behind the watch list, and may hold a row with the same title. */
export function getWatchListRow(page: Page, title: string): Locator {
  return page.getByRole('button', { name: `${title}, ` });
}

export async function swipeLeft(page: Page, row: Locator) {
  const box = (await row.boundingBox())!;
  const y = box.y + 20;
  await page.mouse.move(box.x + box.width - 30, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 170, y, { steps: 12 });
  await page.mouse.up();
}
