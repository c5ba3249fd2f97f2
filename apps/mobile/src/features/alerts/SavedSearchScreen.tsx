import { useEffect, useEffectEvent } from 'react';

import { useSavedSearch } from './queries';
import { useOpenSavedSearch } from './useOpenSavedSearch';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { openDrawerScreen } from '../../navigation/navigationRef';
import type { StackScreenProps } from '../../navigation/routes';
import { hasStatus } from '../../services/api/errors';
import { SignInGate } from '../account/SignInGate';

/** The target of a batched alert. It loads the search and replaces itself with the results. */
export function SavedSearchScreen({ route }: StackScreenProps<'SavedSearch'>) {
  return (
    <Screen title="New matches">
      <SignInGate
        icon="notifications-outline"
        title="See your new matches"
        message="Sign in to open this saved search."
      >
        <ResultsRedirect searchId={route.params.savedSearchId} />
      </SignInGate>
    </Screen>
  );
}

function ResultsRedirect({ searchId }: { searchId: string }) {
  const query = useSavedSearch(searchId);
  const openResults = useEffectEvent(useOpenSavedSearch('replace'));

  useEffect(() => {
    if (query.data) openResults(query.data);
  }, [query.data]);

  if (!hasStatus(query.error, 404)) {
    return <QueryFallback query={query} skeleton={<ListingRowSkeleton />} />;
  }
  return (
    <StatusMessage
      icon="notifications-off-outline"
      title="This search was deleted"
      message="Your other saved searches are under Alerts."
      action={{ label: 'Go to Alerts', onPress: () => openDrawerScreen('Alerts') }}
    />
  );
}
