import { type APIRequestContext, expect, type Page, request } from '@playwright/test';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Schemas, TestAccount } from './api';
import { API_ORIGIN, APP_ORIGIN, MAIL_DIRECTORY } from './environment';
import type { Session } from '../../apps/mobile/src/store/session';

/** A test account, or the email address of a user who is registered on first use. */
type Account = TestAccount | `${string}@${string}`;

export function createEmailAddress(): Account {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

async function requestAuthorizationCode(
  http: APIRequestContext,
  account: Account,
  verifier: string,
) {
  await http.get('/accounts/authorize', {
    params: {
      redirect_uri: `${APP_ORIGIN}/`,
      code_challenge: createHash('sha256').update(verifier).digest('base64url'),
      state: randomUUID(),
    },
  });
  const response = await http.post('/dev/sign-in', { form: { account } });
  return new URL(response.url()).searchParams.get('code');
}

/** Starts a real device session through the dev server's test login. */
async function createTokens(account: Account): Promise<Schemas['TokenPair']> {
  const http = await request.newContext({ baseURL: API_ORIGIN, failOnStatusCode: true });
  const verifier = `${randomUUID()}${randomUUID()}`;
  const code = await requestAuthorizationCode(http, account, verifier);
  const response = await http.post('/api/v1/auth/exchange', {
    data: { code, code_verifier: verifier },
  });
  const tokens = await response.json();
  await http.dispose();
  return tokens;
}

/** Makes the app start signed in as `account`. Call it once per page, before `page.goto`. */
export async function signIn(page: Page, account: Account): Promise<Schemas['TokenPair']> {
  const tokens = await createTokens(account);
  const session: Session = {
    accountId: tokens.user_id,
    tokens: {
      accessToken: tokens.access_token,
      refreshToken: tokens.refresh_token,
      refreshAt: Number.MAX_SAFE_INTEGER,
    },
  };
  // Any static file gives access to the app origin's storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(
    (value) => localStorage.setItem('haulyard.session', value),
    JSON.stringify({ version: 1, state: session }),
  );
  return tokens;
}

/** Taps a test account on the hosted sign-in page, which an action in the app has opened. */
export async function chooseTestAccount(page: Page, account: TestAccount): Promise<void> {
  await page.getByRole('button', { name: `(${account})` }).click();
  await page.waitForURL(`${APP_ORIGIN}/**`);
}

function findMailedCode(email: string): string | undefined {
  const fileNames = existsSync(MAIL_DIRECTORY) ? readdirSync(MAIL_DIRECTORY) : [];
  return fileNames
    .map((fileName) => readFileSync(path.join(MAIL_DIRECTORY, fileName), 'utf8'))
    .find((message) => message.includes(`To: ${email}`))
    ?.match(/^Subject: (\d{6}) /m)?.[1];
}

/** Waits for the sign-in code in the mail that the server wrote for `email`. */
export async function readMailedCode(email: string): Promise<string> {
  await expect.poll(() => findMailedCode(email)).toBeDefined();
  return findMailedCode(email)!;
}
