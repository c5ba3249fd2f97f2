import type { Page } from '@playwright/test';

/** The URLs that the app handed to the dialler, mail, maps or browser. */
export function getOpenedUrls(page: Page): Promise<string[]> {
  return page.evaluate(() => (window as { openedUrls?: string[] }).openedUrls ?? []);
}
