import MockAdapter from 'axios-mock-adapter';

import { httpClient, setServerUrl } from '../services/api/client';

setServerUrl('https://haulyard.test');

/** The fake HTTP boundary: `mockApi.onGet('/catalog').reply(200, body)`. Other requests get 404. */
export const mockApi = new MockAdapter(httpClient);

afterEach(() => mockApi.reset());

/** The parsed bodies of the requests sent with `method`, to `url` or to any URL. */
export function getSentBodies(method: 'post' | 'put' | 'patch', url?: string) {
  return mockApi.history[method]
    .filter((request) => url === undefined || request.url === url)
    .map(({ data }) => JSON.parse(data));
}

export function createPage<Item>(
  results: Item[],
  overrides: { count?: number; next?: string } = {},
) {
  return { count: results.length, next: null, previous: null, results, ...overrides };
}

/** The body of a 400 response, from each field's message. */
export function createValidationError(fieldErrors: Record<string, string>) {
  const errors = Object.entries(fieldErrors).map(([attr, detail]) => ({
    code: 'invalid',
    attr,
    detail,
  }));
  return { type: 'validation_error', errors };
}

/** The body of a refusal that names no field. */
export function createClientError(code: string, detail = 'Refused.') {
  return { type: 'client_error', errors: [{ code, detail, attr: null }] };
}
