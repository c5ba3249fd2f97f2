import * as Sentry from '@sentry/react-native';

import { ApiError } from './api/errors';
import { initializeCrashReports, reportError, scrubEvent } from './crashReports';

it('does not start Sentry without a DSN', () => {
  initializeCrashReports(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('removes the user and the request from an event', () => {
  const event = scrubEvent({
    type: undefined,
    user: { id: '1' },
    request: { url: 'https://a.test' },
  });

  expect(event).not.toHaveProperty('user');
  expect(event).not.toHaveProperty('request');
});

it('removes contact details and URL queries from an exception message', () => {
  const value = 'sam@example.com on 0491 570 006 opened https://a.test/listings?lat=-32.2';

  const event = scrubEvent({ type: undefined, exception: { values: [{ value }] } });

  expect(event.exception?.values?.[0]?.value).toBe(
    '[email] on [number] opened https://a.test/listings',
  );
});

it('reports a programming error but not an API failure', () => {
  const typeError = new TypeError('listing is undefined');

  reportError(new ApiError(null));
  reportError(typeError);

  expect(jest.mocked(Sentry.captureException).mock.calls).toEqual([[typeError]]);
});
