import { expect, type Page } from '@playwright/test';

import { callApi, type Schemas, type TestAccount } from './api';
import { API_ORIGIN } from './environment';

type ResultPage<Item> = { results: Item[] };

export async function deleteSavedSearches(account: TestAccount) {
  const { results } = await callApi<ResultPage<Schemas['SavedSearch']>>(
    account,
    'GET',
    '/me/saved-searches',
  );
  for (const { id } of results) await callApi(account, 'DELETE', `/me/saved-searches/${id}`);
}

export function createRequest(account: TestAccount, values: Schemas['WantToBuyCreateRequest']) {
  return callApi<Schemas['WantToBuyDetail']>(account, 'POST', '/me/want-to-buy', values);
}

export async function closeRequests(account: TestAccount) {
  const { results } = await callApi<ResultPage<Schemas['WantToBuy']>>(
    account,
    'GET',
    '/me/want-to-buy',
  );
  for (const { id } of results) await callApi(account, 'POST', `/me/want-to-buy/${id}/close`);
}

/** Sets what dev/fakePush.ts reports. Call it once the page is on the app's origin. */
export async function setPushPermission(page: Page, permission: 'granted' | 'denied') {
  await page.evaluate((value) => localStorage.setItem('fakePush.permission', value), permission);
}

/** Taps Save search, and waits until the server has this page's device token. */
export async function saveSearchAndRegisterToken(page: Page) {
  const saveButton = page.getByRole('button', { name: 'Save search' });
  await expect(saveButton).toBeVisible();
  await Promise.all([page.waitForResponse('**/me/push-token'), saveButton.click()]);
}

/** Every push that the server has sent to this page's device token. */
export async function listPushes(page: Page): Promise<unknown[]> {
  const token = await page.evaluate(() => localStorage.getItem('fakePush.token'));
  const response = await page.request.get(`${API_ORIGIN}/dev/pushes/${token}`);
  await expect(response).toBeOK();
  return (await response.json()).pushes;
}
