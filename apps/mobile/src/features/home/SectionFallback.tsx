import type { ReactNode } from 'react';

import { Banner } from '../../components/ui/Banner';
import { createRetryAction, isQueryOffline, type QueryState } from '../../components/ui/QueryView';

/** A Home section without listings. It stays small, because the rest of Home still works. */
export function SectionFallback({ query, skeleton }: { query: QueryState; skeleton: ReactNode }) {
  const retry = createRetryAction(query);
  if (query.data)
    return <Banner tone="neutral" message="Nothing is listed yet. Check back soon." />;
  if (isQueryOffline(query)) {
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message="You’re offline. Listings will load when you reconnect."
        action={retry}
      />
    );
  }
  return query.error ? (
    <Banner tone="error" message="We couldn’t load any listings." action={retry} />
  ) : (
    skeleton
  );
}
