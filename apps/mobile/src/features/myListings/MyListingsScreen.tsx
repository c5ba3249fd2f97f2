import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListingActionsSheet } from './ListingActionsSheet';
import { NoListings } from './NoListings';
import { LISTING_RESOURCE_PREFIX } from './ownListing';
import { OwnListingRow } from './OwnListingRow';
import type { StatusFilter } from './queries';
import { StatusTabs } from './StatusTabs';
import { createNewListingParams } from './useListingActions';
import { useMyListings } from './useMyListings';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { IconButton } from '../../components/ui/IconButton';
import { getNextPageProps, QueryList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchInput } from '../../components/ui/SearchInput';
import { Stack } from '../../components/ui/Stack';
import { useDebouncedInput } from '../../components/ui/useDebouncedInput';
import { formatNumber } from '../../formatting/numbers';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useIsSignedIn } from '../../store/session';
import { PROFILE_RESOURCE_KEY, useProfile } from '../account/queries';
import { SignInGate } from '../account/SignInGate';
import { BulkActionBar } from '../yard/BulkActionBar';
import { BulkSheet } from '../yard/BulkSheet';
import { getSelectionTopBar } from '../yard/selectionTopBar';
import { useBulkActions } from '../yard/useBulkActions';
import { useListingSelection } from '../yard/useListingSelection';
import { YardStatsCard } from '../yard/YardStatsCard';

const TITLE = 'My listings';

export function MyListingsScreen() {
  if (useIsSignedIn()) return <SellerListings />;
  return (
    <Screen title={TITLE}>
      <SignInGate
        icon="pricetags-outline"
        title="Sell your truck, trailer or parts"
        message="List it from the yard in a couple of minutes, and buyers across Australia and New Zealand can call you."
      >
        {null}
      </SignInGate>
    </Screen>
  );
}

function SellerListings() {
  const navigation = useNavigation();
  const [status, setStatus] = useState<StatusFilter>('all');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedInput(typedText.trim());
  const { query, onViewableItemsChanged, listings, counts, isOffline, refetch } = useMyListings(
    status,
    searchText,
  );
  const [sheetListingId, setSheetListingId] = useState<string | null>(null);
  const sheetListing = listings.find(({ id }) => id === sheetListingId);
  const selection = useListingSelection({ status, searchText });
  const bulkActions = useBulkActions(selection);
  const isDealer = Boolean(useProfile().data?.dealer);

  const createListing = () => navigation.navigate('ListingEditor', createNewListingParams());
  const openStockImports = () => navigation.navigate('StockImports');
  const isLoaded = listings.length > 0 || (query.data && (isOffline || !query.isPlaceholderData));
  const hasNoStock = counts?.all === 0 && listings.length === 0 && !typedText && !searchText;
  const nextPageProps = getNextPageProps(query);

  return (
    <Screen
      scroll={false}
      title={TITLE}
      subtitle={counts?.all && !searchText ? `${formatNumber(counts.active)} for sale` : undefined}
      actions={
        <>
          {listings.length > 1 && (
            <IconButton
              icon="checkbox-outline"
              label="Select listings"
              onPress={selection.startSelection}
            />
          )}
          {isDealer && (
            <IconButton
              icon="cloud-upload-outline"
              label="Import and export stock"
              onPress={openStockImports}
            />
          )}
          <IconButton variant="primary" icon="add" label="New listing" onPress={createListing} />
        </>
      }
      {...(selection.isActive && getSelectionTopBar(selection))}
      footer={selection.isActive && <BulkActionBar actions={bulkActions} />}
    >
      <QueryList
        {...nextPageProps}
        query={{ ...nextPageProps.query, data: isLoaded ? listings : undefined, refetch }}
        items={listings}
        getKey={({ id }) => id}
        subject="your listings"
        header={
          <>
            <OutboxRefusals resourceKeyPrefix={PROFILE_RESOURCE_KEY} />
            <OutboxRefusals resourceKeyPrefix={LISTING_RESOURCE_PREFIX} />
            {!hasNoStock && <YardStatsCard />}
            {!hasNoStock && (
              <Stack gap="sm">
                <SearchInput
                  label="Stock number, make or model"
                  value={typedText}
                  onChangeText={setTypedText}
                />
                <StatusTabs status={status} counts={counts} onChange={setStatus} />
              </Stack>
            )}
          </>
        }
        renderItem={(listing) => (
          <OwnListingRow
            listing={listing}
            selection={selection}
            onOpenActions={() => setSheetListingId(listing.id)}
          />
        )}
        skeleton={<ListingRowSkeleton />}
        empty={
          <NoListings
            status={status}
            searchText={searchText}
            onClearSearch={() => setTypedText('')}
            onCreate={createListing}
            onImport={isDealer && hasNoStock ? openStockImports : undefined}
          />
        }
        onViewableItemsChanged={onViewableItemsChanged}
      />
      <BulkSheet actions={bulkActions} />
      {sheetListing && (
        <ListingActionsSheet
          canChangePrice
          listing={sheetListing}
          onClose={() => setSheetListingId(null)}
        />
      )}
    </Screen>
  );
}
