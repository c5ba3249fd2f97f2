import type { Page } from '@playwright/test';

export async function openStep(page: Page, step: 'Details' | 'Photos' | 'Price' | 'Review') {
  await page.getByRole('tab', { name: step }).click();
}

/** Chooses `option` in the open sheet titled `title`. */
export async function chooseOption(page: Page, title: string, option: string) {
  const sheet = page.getByRole('dialog', { name: title });
  await sheet.getByRole('searchbox').fill(option);
  await sheet.getByRole('radio', { name: option, exact: true }).click();
}

/** Chromium's own events depend on the host having a network, so this also dispatches them. */
export async function setOnline(page: Page, isOnline: boolean) {
  await page.context().setOffline(!isOnline);
  const eventName = isOnline ? 'online' : 'offline';
  await page.evaluate((name) => window.dispatchEvent(new Event(name)), eventName);
}
