import { api, httpClient } from './client';
import { describeError, isNetworkError } from './errors';
import { createValidationError, mockApi } from '../../testing/mockApi';

const requestLocalities = () => api.get('/localities').catch((error: unknown) => error);

it('sends a list as repeated query keys', () => {
  const url = httpClient.getUri({ url: '/listings', params: { make: ['Hino', 'Isuzu'] } });

  expect(url).toBe('https://haulyard.test/api/v1/listings?make=Hino&make=Isuzu');
});

it('encodes path parameters', async () => {
  mockApi.onGet().reply(200, {});

  await api.get('/me/listings/{listing_id}', { path: { listing_id: '../a b' } });

  expect(mockApi.history.get[0]?.url).toBe('/me/listings/..%2Fa%20b');
});

it('exposes the field errors of a validation failure', async () => {
  mockApi.onGet().reply(400, createValidationError({ q: 'Too long' }));

  expect(await requestLocalities()).toMatchObject({ status: 400, fieldErrors: { q: 'Too long' } });
});

it('treats a timeout as a network error', async () => {
  mockApi.onGet().timeout();

  expect(isNetworkError(await requestLocalities())).toBe(true);
});

it('describes a proxy error page without its content', async () => {
  mockApi.onGet().reply(502, '<html>Bad Gateway</html>');

  expect(describeError(await requestLocalities())).toBe(
    'Something went wrong on our side. Please try again.',
  );
});
