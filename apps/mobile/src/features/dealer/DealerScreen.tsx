import { useState } from 'react';

import { DealerCard } from './DealerCard';
import { useDealerPage, useDealerStock } from './queries';
import { ListingRow, ListingRowSkeleton } from '../../components/listing/ListingRow';
import { Chip, ChipScroller } from '../../components/ui/Chip';
import { PagedList } from '../../components/ui/PagedList';
import { QueryFallback } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { SearchInput } from '../../components/ui/SearchInput';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useDebouncedInput } from '../../components/ui/useDebouncedInput';
import { formatNumber } from '../../formatting/numbers';
import type { StackScreenProps } from '../../navigation/routes';
import type { Schema } from '../../services/api/types';
import type { Category } from '../../services/catalog';
import { WatchButton } from '../watchlist/WatchButton';

function DealerStock({ page }: { page: Schema<'DealerPage'> }) {
  const sellsOnlyParts = page.stock.length === 1 && page.stock[0]?.value === 'parts';
  const [category, setCategory] = useState<Category | undefined>(
    sellsOnlyParts ? 'parts' : undefined,
  );
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedInput(typedText.trim());
  const query = useDealerStock({ dealerId: page.dealer.id, searchText, category });

  const header = (
    <>
      <DealerCard dealer={page.dealer} />
      <SearchInput
        label="Search this dealer’s stock"
        value={typedText}
        onChangeText={setTypedText}
      />
      {page.stock.length > 1 && (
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
      renderItem={(listing) => (
        <ListingRow listing={listing} action={<WatchButton variant="plain" listing={listing} />} />
      )}
      empty={
        searchText ? (
          <StatusMessage
            icon="search-outline"
            title="Nothing matches"
            action={{ label: 'Show all stock', onPress: () => setTypedText('') }}
          />
        ) : (
          <StatusMessage
            icon="pricetag-outline"
            title={page.is_blocked ? 'You’ve blocked this dealer' : 'No stock listed'}
            message={
              page.is_blocked
                ? 'Unblock them in Profile to see their stock.'
                : 'Call the dealer to ask what’s coming in.'
            }
          />
        )
      }
    />
  );
}

export function DealerScreen({ route }: StackScreenProps<'Dealer'>) {
  const query = useDealerPage(route.params.dealerId);
  const page = query.data;
  return (
    <Screen
      scroll={!page}
      title="Dealer"
      subtitle={page && `${formatNumber(page.stock_count)} in stock`}
    >
      {page ? (
        <DealerStock page={page} />
      ) : (
        <QueryFallback query={query} skeleton={<ListingRowSkeleton />} />
      )}
    </Screen>
  );
}
