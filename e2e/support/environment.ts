import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8181);
export const API_ORIGIN = `http://localhost:${API_PORT}`;
export const APP_ORIGIN = `http://localhost:${APP_PORT}`;

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const MAIL_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/api/dev/var/e2e/mail');

// The headless shell opens a page about twice as fast as the full browser.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium'];

/** Returns CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own browser. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
