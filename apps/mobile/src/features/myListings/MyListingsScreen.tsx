import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListingActionsSheet } from './ListingActionsSheet';
import { NoListings } from './NoListings';
import { LISTING_RESOURCE_PREFIX } from './ownListing';
import { OwnListingRow } from './OwnListingRow';
import { PriceSheet } from './PriceSheet';
import type { StatusFilter } from './queries';
import { StatusTabs } from './StatusTabs';
import { createNewListingParams } from './useListingActions';
import { useMyListings } from './useMyListings';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { IconButton } from '../../components/ui/IconButton';
import { QueryList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchInput } from '../../components/ui/SearchInput';
import { Stack } from '../../components/ui/Stack';
import { useDebouncedInput } from '../../components/ui/useDebouncedInput';
import { formatNumber } from '../../formatting/numbers';
import { OutboxRefusals } from '../../services/outbox/OutboxRefusals';
import { useIsSignedIn } from '../../store/session';
import { colors } from '../../theme/theme';
import { useProfile } from '../account/queries';
import { SignInGate } from '../account/SignInGate';
import { BulkActionBar } from '../yard/BulkActionBar';
import { BulkReportSheet } from '../yard/BulkReportSheet';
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
  const { query, listings, counts, isOffline, refetch } = useMyListings(status, searchText);
  const [sheet, setSheet] = useState<{ type: 'actions' | 'price'; listingId: string } | null>(null);
  const sheetListing = listings.find(({ id }) => id === sheet?.listingId);
  const selection = useListingSelection(query);
  const bulkActions = useBulkActions(selection);
  const isDealer = Boolean(useProfile().data?.dealer);

  const createListing = () => navigation.navigate('ListingEditor', createNewListingParams());
  const openStockImports = () => navigation.navigate('StockImports');
  const closeSheet = () => setSheet(null);
  const isLoaded = listings.length > 0 || (query.data && (isOffline || !query.isPlaceholderData));
  const hasNoStock = counts?.all === 0 && listings.length === 0 && !typedText && !searchText;
  const canLoadNextPage = query.hasNextPage && !query.isFetching && !query.isError;

  return (
    <Screen
      scroll={false}
      title={TITLE}
      subtitle={counts?.all && !searchText ? `${formatNumber(counts.active)} for sale` : undefined}
      actions={
        <>
          {listings.length > 1 && (
            <IconButton icon="checkbox-outline" label="Select listings" onPress={selection.start} />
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
      footer={
        selection.isActive && <BulkActionBar listings={selection.listings} actions={bulkActions} />
      }
    >
      <QueryList
        query={{ ...query, data: isLoaded ? listings : undefined, refetch }}
        items={listings}
        getKey={({ id }) => id}
        subject="your listings"
        header={
          <>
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
            onOpenActions={() => setSheet({ type: 'actions', listingId: listing.id })}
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
        onEndReached={canLoadNextPage ? () => void query.fetchNextPage() : undefined}
        footer={
          query.isFetchingNextPage && (
            <ActivityIndicator aria-label="Loading more" color={colors.accent} />
          )
        }
      />
      {bulkActions.report && (
        <BulkReportSheet report={bulkActions.report} onClose={bulkActions.dismissReport} />
      )}
      {sheetListing && sheet?.type === 'actions' && (
        <ListingActionsSheet
          listing={sheetListing}
          onClose={closeSheet}
          onChangePrice={() => setSheet({ ...sheet, type: 'price' })}
        />
      )}
      {sheetListing && sheet?.type === 'price' && (
        <PriceSheet listing={sheetListing} onClose={closeSheet} />
      )}
    </Screen>
  );
}
