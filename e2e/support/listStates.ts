import { expect, type Page, test } from '@playwright/test';

import type { TestAccount } from './api';
import {
  captureScreen,
  dropRequests,
  emptyRequests,
  failRequests,
  stallRequests,
} from './screenshots';
import { createEmailAddress, signIn } from './signIn';

type ListScreen = { name: string; path: string; apiPattern: RegExp; account?: TestAccount };

const STATES = {
  loading: { intercept: stallRequests, locate: (page: Page) => page.getByRole('progressbar') },
  empty: {
    intercept: emptyRequests,
    locate: (page: Page) => page.getByRole('heading', { name: /^No / }),
  },
  error: {
    intercept: failRequests,
    locate: (page: Page) => page.getByText('We couldn’t load this'),
  },
  offline: { intercept: dropRequests, locate: (page: Page) => page.getByText('You’re offline') },
};

/** Declares a screenshot test for each state of a list screen that needs sign-in. */
export function captureListStates({ name, path, apiPattern, account }: ListScreen) {
  test(`${name}, signed out`, async ({ page }) => {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Sign in or register' }).last()).toBeVisible();
    await captureScreen(page, `${name}-signed-out`);
  });

  for (const [state, { intercept, locate }] of Object.entries(STATES)) {
    test(`${name}, ${state}`, async ({ page }) => {
      await signIn(page, account ?? createEmailAddress());
      await intercept(page, apiPattern);
      await page.goto(path);
      await expect(locate(page).last()).toBeVisible();
      await captureScreen(page, `${name}-${state}`);
    });
  }
}
