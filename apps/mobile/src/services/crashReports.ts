import * as Sentry from '@sentry/react-native';
import { isCancel } from 'axios';

import { ApiError } from './api/errors';

const EMAIL_PATTERN = /[^\s@]+@[^\s@]+\.[a-z]{2,}/gi;
const PHONE_PATTERN = /\+?\d(?:[ ()-]{0,2}\d){7,}/g;
const URL_QUERY_PATTERN = /(:\/\/[^\s?#]*)[?#]\S*/g;

/** Removes emails, phone numbers and URL queries, which hold positions and sign-in codes. */
function scrubText(text: string): string {
  return text
    .replace(URL_QUERY_PATTERN, '$1')
    .replace(EMAIL_PATTERN, '[email]')
    .replace(PHONE_PATTERN, '[number]');
}

export function scrubEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, request, extra, ...scrubbedEvent } = event;
  return {
    ...scrubbedEvent,
    message: event.message && scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({
        ...exception,
        value: exception.value && scrubText(exception.value),
      })),
    },
  };
}

/** Starts Sentry. Without a DSN nothing is collected. */
export function initializeCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs and tapped labels, and native ones bypass `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubEvent,
  });
}

/** Reports a programming error. API failures are shown to the user and logged by the server. */
export function reportError(error: unknown): void {
  if (error instanceof ApiError || isCancel(error)) return;
  Sentry.captureException(error);
}
