import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { AlertSwitches } from './AlertSwitches';
import { type SavedSearch, useCreateSavedSearch, useSavedSearches } from './queries';
import { SavedSearchSheet } from './SavedSearchSheet';
import { useToast } from '../../components/ui/Toast';
import { openDrawerScreen } from '../../navigation/navigationRef';
import { ApiError, describeError } from '../../services/api/errors';
import { useSignInAction } from '../../services/session/useSignInAction';
import { PushPermissionNote } from '../notifications/PushPermissionNote';
import { useRequestPushPermission } from '../notifications/pushRegistration';
import type { FloatingAction } from '../search/FloatingActions';
import { omitParams, type SearchRequest } from '../search/searchParams';

const MANAGE_ALERTS_ACTION = { label: 'Alerts', onPress: () => openDrawerScreen('Alerts') };

type SaveSearchControlProps = {
  search: SearchRequest;
  /** Draws the button among the screen's other actions. */
  children: (action: FloatingAction) => ReactNode;
};

/** Saves `search` under a suggested name, after sign-in if needed, and then offers its settings. */
export function SaveSearchControl({ search, children }: SaveSearchControlProps) {
  const creation = useCreateSavedSearch();
  const requestPushPermission = useRequestPushPermission();
  const showToast = useToast();

  const showFailure = (error: unknown) => {
    const isLimitReached = error instanceof ApiError && error.hasCode('limit_reached');
    const action = isLimitReached ? MANAGE_ALERTS_ACTION : undefined;
    showToast({ tone: 'error', message: describeError(error), action });
  };
  const saveSearch = useSignInAction('saveSearch', (request: SearchRequest) =>
    creation.mutate(
      { id: randomUUID(), query: request.q, filters: omitParams(request, ['q', 'sort']) },
      {
        onSuccess: (savedSearch) => savedSearch.instant_push && requestPushPermission(),
        onError: showFailure,
      },
    ),
  );

  return (
    <>
      {children({
        icon: 'notifications-outline',
        label: creation.isPending ? 'Saving…' : 'Save search',
        onPress: () => {
          if (!creation.isPending) saveSearch(search);
        },
      })}
      {creation.isSuccess && (
        <SavedConfirmation
          // The server returns the earlier search, with its own id, for a duplicate.
          title={creation.data.id === creation.variables.id ? 'Search saved' : 'Already saved'}
          savedSearch={creation.data}
          onClose={creation.reset}
        />
      )}
    </>
  );
}

type SavedConfirmationProps = { title: string; savedSearch: SavedSearch; onClose: () => void };

function SavedConfirmation({ title, savedSearch, onClose }: SavedConfirmationProps) {
  const { searches } = useSavedSearches();
  const search = searches.find(({ id }) => id === savedSearch.id) ?? savedSearch;
  return (
    <SavedSearchSheet title={title} search={search} onClose={onClose}>
      <AlertSwitches showDescriptions search={search} />
      {search.instant_push && <PushPermissionNote />}
    </SavedSearchSheet>
  );
}
