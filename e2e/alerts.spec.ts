import { expect, test } from '@playwright/test';

import { listPushes, saveSearchAndRegisterToken, setPushPermission } from './support/alerts';
import { publishListing } from './support/api';
import { createEmailAddress, signIn } from './support/signIn';

const KENWORTH_PRIME_MOVERS_PATH = '/search?q=kenworth+prime+movers';

test('acceptance check 7: a matching listing sends one push, and tapping it opens the listing', async ({
  page,
}) => {
  await signIn(page, createEmailAddress());
  await page.goto(KENWORTH_PRIME_MOVERS_PATH);
  await saveSearchAndRegisterToken(page);
  await expect(page.getByLabel('Name')).toHaveValue('Kenworth prime movers');
  await expect(page.getByRole('switch', { name: 'Instant push' })).toBeChecked();
  await page.getByRole('button', { name: 'Done' }).click();

  const listing = await publishListing('dev-dealer', { model: 'T659', variant: 'Alert Check' });

  await expect(page.getByText('New match: Kenworth prime movers')).toBeVisible();
  await page.getByRole('button', { name: 'View', exact: true }).click();
  await expect(page).toHaveURL(new RegExp(listing.id));
  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
  expect(await listPushes(page)).toHaveLength(1);
});

test('with notifications refused, the alert stays saved and reaches the bell', async ({ page }) => {
  await signIn(page, createEmailAddress());
  await setPushPermission(page, 'denied');
  await page.goto(KENWORTH_PRIME_MOVERS_PATH);
  await page.getByRole('button', { name: 'Save search' }).click();
  await expect(page.getByText('Notifications are off on this phone')).toBeVisible();
  await page.goto('/alerts');
  await expect(page.getByText('No new matches')).toBeVisible();

  await publishListing('dev-dealer');

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  await expect(page.getByText('1 new match')).toBeVisible();
});
