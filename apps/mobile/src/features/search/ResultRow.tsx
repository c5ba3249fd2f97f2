import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListingRow } from '../../components/listing/ListingRow';
import {
  CONDITION_LABELS,
  describeUsage,
  type ListingCardData,
} from '../../components/listing/listingText';
import { Text } from '../../components/ui/Text';
import { joinDetails } from '../../formatting/text';
import { WatchButton } from '../watchlist/WatchButton';

type ResultRowProps = {
  listing: ListingCardData;
  /** Replaces the location line. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A ListingRow with the watch button. */
export function ResultRow(props: ResultRowProps) {
  return <ListingRow action={<WatchButton variant="plain" listing={props.listing} />} {...props} />;
}

/** A row in a list of one yard's stock, where the location would be the same on every row. */
export function YardStockRow({ listing }: { listing: ListingCardData }) {
  return (
    <ResultRow listing={listing}>
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {joinDetails([
          CONDITION_LABELS[listing.condition],
          describeUsage(listing) ?? listing.part_number,
        ])}
      </Text>
    </ResultRow>
  );
}
