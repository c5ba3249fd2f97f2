import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { API_ORIGIN, REPOSITORY_ROOT } from './environment';
import type { components } from '../../apps/mobile/src/services/api/schema';

export type Schemas = components['schemas'];
export type TestAccount =
  'dev-buyer' | 'dev-buyer-2' | 'dev-seller' | 'dev-dealer' | 'dev-dealer-2';

export const PHOTO_PATH = path.join(REPOSITORY_ROOT, 'e2e/fixtures/truck.jpg');

/** Calls the real API as `account`, or as a guest, and fails the test on an error status. */
export async function callApi<Body>(
  account: TestAccount | null,
  method: string,
  url: string,
  body?: unknown,
): Promise<Body> {
  const response = await fetch(`${API_ORIGIN}/api/v1${url}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account}` }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  expect(response.ok, `${method} ${url} returned ${response.status}: ${text}`).toBe(true);
  return JSON.parse(text || 'null');
}

export function getOwnListing(account: TestAccount, listingId: string) {
  return callApi<Schemas['OwnListingDetail']>(account, 'GET', `/me/listings/${listingId}`);
}

export function createDraft(account: TestAccount, values: Schemas['ListingCreationRequest'] = {}) {
  return callApi<Schemas['OwnListingDetail']>(account, 'POST', '/me/listings', {
    subcategory: 'prime_mover',
    make: 'Kenworth',
    model: 'K200',
    year: 2018,
    odometer_km: 640_000,
    price: '100000',
    country: 'AU',
    postcode: '2830',
    ...values,
  });
}

export async function uploadPhoto(account: TestAccount, listingId: string, photoPath = PHOTO_PATH) {
  const content = await readFile(photoPath);
  const target = await callApi<{ id: string; upload_url: string; headers: Record<string, string> }>(
    account,
    'POST',
    '/media/upload-url',
    {
      listing_id: listingId,
      type: 'photo',
      content_type: 'image/jpeg',
      size_bytes: content.length,
    },
  );
  await fetch(target.upload_url, { method: 'PUT', headers: target.headers, body: content });
  await callApi(account, 'PATCH', `/media/${target.id}`, { upload_state: 'uploaded' });
  await expect
    .poll(async () => {
      const listing = await getOwnListing(account, listingId);
      return listing.media.find((item) => item.id === target.id)?.upload_state;
    })
    .toBe('uploaded');
}

/** Creates a draft, gives it a photo and publishes it, as the app does. */
export async function publishListing(
  account: TestAccount,
  values: Schemas['ListingCreationRequest'] = {},
) {
  const draft = await createDraft(account, values);
  await uploadPhoto(account, draft.id);
  return callApi<Schemas['OwnListingDetail']>(account, 'POST', `/me/listings/${draft.id}/publish`);
}
