import MockAdapter from 'axios-mock-adapter';

import { httpClient, setServerUrl } from '../services/api/client';

setServerUrl('https://haulyard.test');

/** The fake HTTP boundary: `mockApi.onGet('/catalog').reply(200, body)`. Other requests get 404. */
export const mockApi = new MockAdapter(httpClient);

afterEach(() => mockApi.reset());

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
