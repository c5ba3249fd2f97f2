import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  enqueueSavedSearchDeletion,
  SAVED_SEARCH_RESOURCE_PREFIX,
  type SavedSearch,
  useSavedSearches,
} from './queries';
import { SavedSearchCard } from './SavedSearchCard';
import { SavedSearchSheet } from './SavedSearchSheet';
import { useOpenSavedSearch } from './useOpenSavedSearch';
import { Button } from '../../components/ui/Button';
import { useConfirmation } from '../../components/ui/Confirmation';
import { QueryList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { formatCount } from '../../formatting/numbers';
import type { DrawerScreenProps } from '../../navigation/routes';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useIsOnline } from '../../services/query/useIsOnline';
import { useIsSignedIn } from '../../store/session';
import { SignInGate } from '../account/SignInGate';
import { NotificationsButton } from '../notifications/NotificationsButton';
import { PushPermissionNote } from '../notifications/PushPermissionNote';

export function AlertsScreen({ navigation }: DrawerScreenProps<'Alerts'>) {
  const { query, searches } = useSavedSearches();
  const [editedSearch, setEditedSearch] = useState<SavedSearch | null>(null);
  const openSavedSearch = useOpenSavedSearch();
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();

  // The server announces a match only when it sends an alert, so the counts may be behind.
  const { refetch } = query;
  useFocusEffect(
    useCallback(() => {
      if (isSignedIn) void refetch({ cancelRefetch: false });
    }, [isSignedIn, refetch]),
  );

  return (
    <Screen
      scroll={!isSignedIn}
      title="Alerts"
      subtitle={
        isSignedIn && searches.length > 0
          ? formatCount(searches.length, 'saved search', 'saved searches')
          : undefined
      }
      actions={<NotificationsButton />}
    >
      <SignInGate
        icon="notifications-outline"
        title="Be first to the right truck"
        message="Sign in to save a search and get an alert when a match is listed."
      >
        <QueryList
          query={query}
          items={searches}
          getKey={(search) => search.id}
          subject="alerts"
          header={
            <>
              <OutboxRefusals resourceKeyPrefix={SAVED_SEARCH_RESOURCE_PREFIX} />
              {searches.some((search) => search.instant_push) && <PushPermissionNote />}
            </>
          }
          renderItem={(search) => (
            <SavedSearchCard
              search={search}
              isWaitingToSync={search.hasQueuedChanges && !isOnline}
              onOpen={() => openSavedSearch(search)}
              onEdit={() => setEditedSearch(search)}
            />
          )}
          empty={
            <StatusMessage
              icon="notifications-outline"
              title="No alerts yet"
              message="Save a search to get alerts when a matching truck is listed."
              action={{ label: 'Start a search', onPress: () => navigation.navigate('Search') }}
            />
          }
        />
      </SignInGate>
      {editedSearch && <EditSheet search={editedSearch} onClose={() => setEditedSearch(null)} />}
    </Screen>
  );
}

function EditSheet({ search, onClose }: { search: SavedSearch; onClose: () => void }) {
  const requestConfirmation = useConfirmation();
  const deleteSearch = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this search?',
      message: `You’ll stop getting alerts for “${search.name}”.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isConfirmed) return;
    onClose();
    await enqueueSavedSearchDeletion(search);
  };

  return (
    <SavedSearchSheet title="Edit search" search={search} onClose={onClose}>
      <Button
        compact
        variant="destructiveOutline"
        icon="trash-outline"
        label="Delete search"
        onPress={deleteSearch}
      />
    </SavedSearchSheet>
  );
}
