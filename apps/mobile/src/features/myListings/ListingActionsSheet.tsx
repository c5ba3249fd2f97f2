import { ActivityIndicator } from 'react-native';

import { cancelDeferredPublication } from './listingRequests';
import { isOpen, type LocalListing } from './ownListing';
import { useListingActions } from './useListingActions';
import { Banner } from '../../components/ui/Banner';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { colors } from '../../theme/theme';

type ListingActionsSheetProps = {
  listing: LocalListing;
  onClose: () => void;
  /** Called after a sale, deletion or copy. Defaults to `onClose`. */
  onComplete?: () => void;
  /** Absent in the editor, which has its own price step. */
  onChangePrice?: () => void;
};

export function ListingActionsSheet({
  listing,
  onClose,
  onComplete = onClose,
  onChangePrice,
}: ListingActionsSheetProps) {
  const actions = useListingActions(listing, onComplete);
  const isActive = listing.status === 'active';
  const isSold = listing.status === 'sold';
  // The server copies its own version, which lacks the queued changes.
  const canCopy = listing.syncState !== 'waiting';
  const copyHint = isSold ? 'Start a new draft from this listing' : 'For another one like it';

  return (
    <Sheet visible title={listing.title} onClose={onClose}>
      {actions.copyErrorMessage && <Banner tone="error" message={actions.copyErrorMessage} />}
      <RowGroup>
        {isOpen(listing) && onChangePrice && (
          <ListRow icon="pricetag-outline" title="Change price" onPress={onChangePrice} />
        )}
        {isActive && (
          <ListRow
            icon="eye-outline"
            title="View as a buyer"
            onPress={() => {
              onClose();
              actions.viewListing();
            }}
          />
        )}
        {isActive && <ListRow icon="share-outline" title="Share" onPress={actions.shareListing} />}
        {listing.isPublishDeferred && (
          <ListRow
            icon="pause-circle-outline"
            title="Keep as a draft"
            subtitle="Don’t publish when the uploads finish"
            onPress={() => {
              onClose();
              void cancelDeferredPublication(listing.id);
            }}
          />
        )}
        {listing.status !== 'removed' && (
          <ListRow
            icon={isSold ? 'refresh-outline' : 'copy-outline'}
            title={isSold ? 'Relist' : 'Duplicate'}
            subtitle={canCopy ? copyHint : 'Available once this listing has synced'}
            disabled={!canCopy || actions.isCopying}
            trailing={actions.isCopying ? <ActivityIndicator color={colors.accent} /> : undefined}
            onPress={actions.copyListing}
          />
        )}
        {isActive && (
          <ListRow icon="checkmark-circle-outline" title="Mark sold" onPress={actions.markSold} />
        )}
        <ListRow
          destructive
          icon="trash-outline"
          title="Delete"
          trailing={null}
          onPress={actions.deleteListing}
        />
      </RowGroup>
    </Sheet>
  );
}
