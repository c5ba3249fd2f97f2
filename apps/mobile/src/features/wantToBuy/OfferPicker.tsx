import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRankedListings } from './dealerQueries';
import { ListingRow, ListingRowSkeleton } from '../../components/listing/ListingRow';
import { describeUsage } from '../../components/listing/listingText';
import { Badge } from '../../components/ui/Badge';
import { Banner } from '../../components/ui/Banner';
import { SelectionMark } from '../../components/ui/Checkbox';
import { PagedList } from '../../components/ui/PagedList';
import { QueryFallback } from '../../components/ui/QueryView';
import { SearchInput } from '../../components/ui/SearchInput';
import { Section } from '../../components/ui/Section';
import { Sheet } from '../../components/ui/Sheet';
import { Row } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { Text } from '../../components/ui/Text';
import { useDebouncedInput } from '../../components/ui/useDebouncedInput';
import { formatNumber } from '../../formatting/numbers';
import type { Schema } from '../../services/api/types';
import { colors, spacing } from '../../theme/theme';

export type RankedListing = Schema<'RankedListing'>;

const SUGGESTION_COUNT = 3;

type OfferPickerProps = {
  requestId: string;
  value: RankedListing | null;
  error?: string;
  onChange: (listing: RankedListing | null) => void;
};

/** Offers the dealer's best matches for a request, and all of their stock in a sheet. */
export function OfferPicker({ requestId, value, error, onChange }: OfferPickerProps) {
  const query = useRankedListings(requestId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const firstPage = query.data?.pages[0];
  const suggestions = firstPage?.results.slice(0, SUGGESTION_COUNT) ?? [];
  const isValueSuggested = suggestions.some(({ id }) => id === value?.id);
  const listings = value && !isValueSuggested ? [value, ...suggestions] : suggestions;

  return (
    <Section
      title="Attach a listing"
      action={
        firstPage && firstPage.count > SUGGESTION_COUNT
          ? {
              label: `See all ${formatNumber(firstPage.count)}`,
              onPress: () => setIsSheetOpen(true),
            }
          : undefined
      }
    >
      {error && <Banner tone="error" message={error} />}
      {!firstPage && <QueryFallback query={query} skeleton={<ListingRowSkeleton count={2} />} />}
      {firstPage?.count === 0 && (
        <Banner message="You have no active listings. You can still send a note." />
      )}
      {listings.map((listing) => (
        <OfferRow
          key={listing.id}
          listing={listing}
          isSelected={listing.id === value?.id}
          onPress={() => onChange(listing.id === value?.id ? null : listing)}
        />
      ))}
      <Sheet tall visible={isSheetOpen} title="Your stock" onClose={() => setIsSheetOpen(false)}>
        <StockSearch
          requestId={requestId}
          value={value}
          onChange={(listing) => {
            setIsSheetOpen(false);
            onChange(listing);
          }}
        />
      </Sheet>
    </Section>
  );
}

function StockSearch({ requestId, value, onChange }: OfferPickerProps) {
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedInput(searchText.trim());
  const query = useRankedListings(requestId, debouncedText);

  return (
    <>
      <View style={styles.search}>
        <SearchInput
          label="Stock number, make or model"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PagedList
        query={query}
        subject="stock"
        skeleton={<ListingRowSkeleton />}
        renderItem={(listing) => (
          <OfferRow
            listing={listing}
            isSelected={listing.id === value?.id}
            onPress={() => onChange(listing)}
          />
        )}
        empty={
          <StatusMessage icon="search-outline" title="No matches" message="Try another spelling." />
        }
      />
    </>
  );
}

type OfferRowProps = { listing: RankedListing; isSelected: boolean; onPress: () => void };

function OfferRow({ listing, isSelected, onPress }: OfferRowProps) {
  if (listing.is_offered) {
    return (
      <ListingRow dimmed listing={listing} onPress={null}>
        <Row>
          <Badge icon="checkmark" label="Already sent" />
        </Row>
      </ListingRow>
    );
  }
  return (
    <ListingRow
      role="radio"
      aria-checked={isSelected}
      listing={listing}
      onPress={onPress}
      priceSuffix={
        <Text variant="caption" color="secondary">
          {describeUsage(listing)}
        </Text>
      }
      style={isSelected && styles.selected}
    >
      <Row justify="space-between">
        {listing.is_match ? <Badge tone="success" label="Match" /> : <View />}
        <SelectionMark shape="radio" checked={isSelected} />
      </Row>
    </ListingRow>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  selected: { borderColor: colors.accent },
});
