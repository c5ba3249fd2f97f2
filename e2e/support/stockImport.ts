import { expect, type Page } from '@playwright/test';

import { API_ORIGIN } from './environment';
import { getButton } from './locators';
import { chooseFiles } from './media';
import { createEmailAddress, signIn } from './signIn';

/** Signs in as a dealer with no stock, so that an import's counts depend on no other spec. */
export async function signInAsNewDealer(page: Page) {
  const { access_token } = await signIn(page, createEmailAddress());
  const response = await page.request.put(`${API_ORIGIN}/api/v1/me/dealer`, {
    headers: { Authorization: `Bearer ${access_token}` },
    data: {
      business_name: 'Orana Truck Sales',
      phone: '02 5550 1234',
      categories: ['trucks'],
      country: 'AU',
      region: 'NSW',
      locality: 'Dubbo',
      postcode: '2830',
      lat: -32.25,
      lng: 148.6,
    },
  });
  expect(response.ok(), await response.text()).toBe(true);
}

/** Picks a file on the "Import and export" screen. */
export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  await chooseFiles(page, 'Choose a file', {
    name,
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

export async function importFile(page: Page, name: string, content: string) {
  await page.goto('/stock-imports');
  await chooseFile(page, name, content);
  await getButton(page, /^Import \d+ changes?$/).click();
  await expect(page.getByText('Import complete')).toBeVisible();
}
