import { isAxiosError } from 'axios';

const NETWORK_MESSAGE = 'We can’t reach Haulyard. Check your connection and try again.';
const UNEXPECTED_MESSAGE = 'Something went wrong on our side. Please try again.';
const STATUS_MESSAGES: Record<number, string> = {
  401: 'Sign in to continue.',
  404: 'We couldn’t find that. It may have been removed.',
  429: 'That’s a lot of requests. Wait a moment and try again.',
};

/** An expired session, a request timeout and a rate limit. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** One entry of drf-standardized-errors' `errors` list. */
type ErrorDetail = { code: string; detail: string; attr: string | null };

/** A failed API request. `status` is null when no response arrived (offline or timeout). */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number | null,
    readonly details: ErrorDetail[] = [],
  ) {
    super(
      status === null ? 'API request got no response' : `API request failed with status ${status}`,
    );
  }

  hasCode(code: string): boolean {
    return this.details.some((detail) => detail.code === code);
  }

  /** The first message for each invalid field, keyed by its dotted path. */
  get fieldErrors(): Record<string, string> {
    const fieldErrors: Record<string, string> = {};
    for (const { attr, detail } of this.details) {
      if (attr && attr !== 'non_field_errors') fieldErrors[attr] ??= detail;
    }
    return fieldErrors;
  }
}

/** Converts an axios failure to an ApiError. A cancellation or other error is returned as is. */
export function normalizeError(error: unknown): unknown {
  if (!isAxiosError<{ errors?: unknown }>(error) || error.code === 'ERR_CANCELED') return error;
  const details = error.response?.data?.errors;
  return new ApiError(error.response?.status ?? null, Array.isArray(details) ? details : []);
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** True when the same request may succeed later: no response, or a server fault. */
export function isNetworkOrServerError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === null || error.status >= 500);
}

/** True when a stored write should be sent again, because the failure says nothing about it. */
export function isRetryableError(error: unknown): boolean {
  return (
    isNetworkOrServerError(error) ||
    RETRYABLE_CLIENT_STATUSES.some((status) => hasStatus(error, status))
  );
}

/** A sentence for the user about any caught error. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiError)) return UNEXPECTED_MESSAGE;
  if (error.status === null) return NETWORK_MESSAGE;
  if (error.status >= 500) return UNEXPECTED_MESSAGE;
  return STATUS_MESSAGES[error.status] ?? error.details[0]?.detail ?? UNEXPECTED_MESSAGE;
}
