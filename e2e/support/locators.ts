import type { Page } from '@playwright/test';

/** A screen lower in the stack stays in the page, hidden, so these match only visible controls. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true });
}

export function getInput(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true }).filter({ visible: true });
}
