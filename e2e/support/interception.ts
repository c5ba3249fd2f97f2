import type { Page } from '@playwright/test';

function matchApiPath(pathPattern: RegExp) {
  return (url: URL) => url.pathname.startsWith('/api/v1/') && pathPattern.test(url.pathname);
}

/** Leaves matching API requests pending, for a loading state. */
export async function stallRequests(page: Page, pathPattern: RegExp) {
  await page.route(matchApiPath(pathPattern), () => {});
}

/** Fails matching API requests as an unreachable server does, for an offline state. */
export async function dropRequests(page: Page, pathPattern = /./) {
  await page.route(matchApiPath(pathPattern), (route) => route.abort('internetdisconnected'));
}

export async function fulfillRequests(
  page: Page,
  pathPattern: RegExp,
  json: unknown,
  status = 200,
) {
  await page.route(matchApiPath(pathPattern), (route) =>
    route.fulfill({ status, json, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}

/** Fulfils matching API requests with a 500, for an error state. */
export async function failRequests(page: Page, pathPattern: RegExp) {
  const errors = [{ code: 'error', detail: 'Server Error (500)', attr: null }];
  await fulfillRequests(page, pathPattern, { type: 'server_error', errors }, 500);
}

/** Fulfils matching API requests with an empty page, for an empty state. */
export async function emptyRequests(page: Page, pathPattern: RegExp) {
  await fulfillRequests(page, pathPattern, { count: 0, next: null, previous: null, results: [] });
}
