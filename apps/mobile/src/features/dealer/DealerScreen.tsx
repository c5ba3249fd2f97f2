import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DealerCard } from './DealerCard';
import { useDealerPage, useDealerStock } from './queries';
import { ListingRowSkeleton } from '../../components/listing/ListingRow';
import { Chip, ChipScroller } from '../../components/ui/Chip';
import { PagedList } from '../../components/ui/PagedList';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SearchInput } from '../../components/ui/SearchInput';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { TextButton } from '../../components/ui/TextButton';
import { useDebouncedInput } from '../../components/ui/useDebouncedInput';
import { formatNumber } from '../../formatting/numbers';
import { openDrawerScreen } from '../../navigation/navigationRef';
import type { StackScreenProps } from '../../navigation/routes';
import { hasStatus } from '../../services/api/errors';
import type { Schema } from '../../services/api/types';
import type { Category } from '../../services/catalog';
import { radii, sizes } from '../../theme/theme';
import { YardStockRow } from '../search/ResultRow';

function DealerStock({ page }: { page: Schema<'DealerPage'> }) {
  const sellsOnlyParts = page.stock.length === 1 && page.stock[0]?.value === 'parts';
  const [category, setCategory] = useState<Category | undefined>(
    sellsOnlyParts ? 'parts' : undefined,
  );
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedInput(typedText.trim());
  const query = useDealerStock({ dealerId: page.dealer.id, searchText, category });
  const hasStock = page.stock_count > 0 && !page.is_blocked;

  const header = (
    <>
      <DealerCard dealer={page.dealer} />
      {hasStock && (
        <SearchInput
          label="Search this dealer’s stock"
          value={typedText}
          onChangeText={setTypedText}
        />
      )}
      {hasStock && page.stock.length > 1 && (
        <ChipScroller>
          {page.stock.map(({ value, label, count }) => (
            <Chip
              key={value}
              label={label}
              count={count}
              selected={value === category}
              onPress={() => setCategory(value === category ? undefined : (value as Category))}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );

  return (
    <PagedList
      query={query}
      subject="stock"
      header={header}
      skeleton={<ListingRowSkeleton count={3} />}
      renderItem={(listing) => <YardStockRow listing={listing} />}
      empty={
        <NoStock
          isBlocked={page.is_blocked}
          searchText={searchText}
          onClear={() => setTypedText('')}
        />
      }
    />
  );
}

type NoStockProps = { isBlocked: boolean; searchText: string; onClear: () => void };

function NoStock({ isBlocked, searchText, onClear }: NoStockProps) {
  const navigation = useNavigation();
  if (isBlocked) {
    return (
      <StatusMessage
        icon="ban-outline"
        title="You’ve blocked this dealer"
        message="Unblock them to see their stock."
      >
        <TextButton label="Blocked sellers" onPress={() => navigation.navigate('BlockedSellers')} />
      </StatusMessage>
    );
  }
  if (searchText) {
    return (
      <StatusMessage icon="search-outline" title={`No stock matches “${searchText}”`}>
        <TextButton label="Show all stock" onPress={onClear} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      icon="pricetag-outline"
      title="No stock listed"
      message="Call the dealer to ask what’s coming in."
    />
  );
}

function DealerSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={196} radius={radii.card} />
      <Skeleton height={sizes.compactControl} radius={radii.control} />
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={114} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

export function DealerScreen({ route }: StackScreenProps<'Dealer'>) {
  const query = useDealerPage(route.params.dealerId);
  const page = query.data;

  if (!page) {
    return (
      <Screen title="Dealer">
        {hasStatus(query.error, 404) ? (
          <StatusMessage
            icon="search-outline"
            title="We couldn’t find that dealer"
            message="The link may be incomplete, or they’ve left Haulyard."
            action={{ label: 'See what’s for sale', onPress: () => openDrawerScreen('Home') }}
          />
        ) : (
          <QueryFallback query={query} skeleton={<DealerSkeleton />} />
        )}
      </Screen>
    );
  }
  return (
    <Screen scroll={false} title="Dealer" subtitle={`${formatNumber(page.stock_count)} in stock`}>
      <DealerStock page={page} />
    </Screen>
  );
}
