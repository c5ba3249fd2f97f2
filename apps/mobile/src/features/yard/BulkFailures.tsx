import { useNavigation } from '@react-navigation/native';

import type { BulkFailure } from './useBulkActions';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../formatting/numbers';
import { UNTITLED_LISTING } from '../myListings/ownListing';

const MAX_ROWS_PER_MESSAGE = 5;

type BulkFailuresProps = {
  failures: BulkFailure[];
  /** Called before a row opens its listing in the editor. */
  onLeave: () => void;
};

/** The listings that a bulk action left unchanged, grouped by the server's message. */
export function BulkFailures({ failures, onLeave }: BulkFailuresProps) {
  const navigation = useNavigation();
  const messages = [...new Set(failures.map(({ message }) => message))];

  function openEditor(listingId: string) {
    onLeave();
    navigation.navigate('ListingEditor', { listingId });
  }

  return messages.map((message) => {
    const group = failures.filter((failure) => failure.message === message);
    const hiddenCount = group.length - MAX_ROWS_PER_MESSAGE;
    return (
      <Stack key={message} gap="sm">
        <Text variant="bodyStrong" role="heading">
          {message}
        </Text>
        <RowGroup>
          {group.slice(0, MAX_ROWS_PER_MESSAGE).map(({ listing_id, title, stockNumber }) => (
            <ListRow
              key={listing_id}
              title={title || UNTITLED_LISTING}
              value={stockNumber && `#${stockNumber}`}
              onPress={() => openEditor(listing_id)}
            />
          ))}
        </RowGroup>
        {hiddenCount > 0 && (
          <Text variant="caption" color="secondary">
            And {formatNumber(hiddenCount)} more
          </Text>
        )}
      </Stack>
    );
  });
}
