import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from './Banner';
import { CardListSkeleton } from './Skeleton';
import { StatusMessage } from './StatusMessage';
import type { Action } from './types';
import { formatMoment } from '../../formatting/dates';
import { describeError, isNetworkError } from '../../services/api/errors';
import { useIsOnline } from '../../services/query/useIsOnline';

/** The part of a plain or infinite query that decides which state a screen shows. */
export type QueryState<Data = unknown> = Pick<
  UseQueryResult<Data>,
  'error' | 'isPaused' | 'dataUpdatedAt'
> & { data: Data | undefined; refetch: () => Promise<unknown> };

/** True when the query waits for a connection, or its request got no response. */
export function isQueryOffline(query: QueryState): boolean {
  return query.isPaused || isNetworkError(query.error);
}

export function createRetryAction(query: QueryState): Action {
  return { label: 'Try again', onPress: () => void query.refetch() };
}

/** The offline or failed-refresh banner above content that is already loaded. */
export function QueryBanner({
  query,
  subject = 'results',
}: {
  query: QueryState;
  subject?: string;
}) {
  const isOnline = useIsOnline();
  if (query.data === undefined) return null;
  const retry = createRetryAction(query);

  if (!isOnline || isNetworkError(query.error)) {
    const age = query.dataUpdatedAt
      ? ` Showing ${subject} from ${formatMoment(query.dataUpdatedAt)}.`
      : '';
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={`You’re offline.${age}`}
        action={isOnline ? retry : undefined}
      />
    );
  }
  return query.error && <Banner tone="error" message="We couldn’t refresh this." action={retry} />;
}

type QueryFallbackProps = { query: QueryState; skeleton?: ReactNode };

/** What a query without data shows: its skeleton, or the offline or error state. */
export function QueryFallback({ query, skeleton = <CardListSkeleton /> }: QueryFallbackProps) {
  const retry = createRetryAction(query);

  if (isQueryOffline(query)) {
    return (
      <StatusMessage
        tone="warning"
        icon="cloud-offline-outline"
        title="You’re offline"
        message="We can’t reach Haulyard. Check your connection and try again."
        action={retry}
      />
    );
  }
  if (query.error) {
    return (
      <StatusMessage
        tone="error"
        icon="alert-circle-outline"
        title="We couldn’t load this"
        message={describeError(query.error)}
        action={retry}
      />
    );
  }
  return skeleton;
}

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Names the content in the offline banner: "Showing <subject> from 9:41 am". */
  subject?: string;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error and offline states, and `children` once it has data. */
export function QueryView<Data>({ query, skeleton, subject, children }: QueryViewProps<Data>) {
  if (query.data === undefined) return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      <QueryBanner query={query} subject={subject} />
      {children(query.data)}
    </>
  );
}
