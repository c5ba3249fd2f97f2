import { useState } from 'react';

import { cancelDeferredPublication } from './listingRequests';
import { isOpen, type LocalListing } from './ownListing';
import { PriceChange } from './PriceChange';
import { useListingActions } from './useListingActions';
import { Banner } from '../../components/ui/Banner';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Spinner } from '../../components/ui/Spinner';

type ListingActionsSheetProps = {
  listing: LocalListing;
  onClose: () => void;
  /** Called after a sale, deletion or copy. Defaults to `onClose`. */
  onComplete?: () => void;
  /** False in the editor, which has its own price step. */
  canChangePrice?: boolean;
};

export function ListingActionsSheet({
  listing,
  onClose,
  onComplete = onClose,
  canChangePrice,
}: ListingActionsSheetProps) {
  const actions = useListingActions(listing, onComplete);
  const [isChangingPrice, setIsChangingPrice] = useState(false);
  const isActive = listing.status === 'active';
  const isSold = listing.status === 'sold';
  // The server copies its own version, which lacks the queued changes.
  const canCopy = listing.syncState !== 'waiting';
  const copyHint = isSold ? 'Start a new draft from this listing' : 'For another one like it';

  // The same Sheet stays open, because iOS can refuse to present a modal while it dismisses another.
  if (isChangingPrice) {
    return (
      <Sheet visible title="Change price" onClose={onClose}>
        <PriceChange listing={listing} onSaved={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet visible title={listing.title} onClose={onClose}>
      {actions.copyErrorMessage && <Banner tone="error" message={actions.copyErrorMessage} />}
      <RowGroup>
        {isOpen(listing) && canChangePrice && (
          <ListRow
            icon="pricetag-outline"
            title="Change price"
            onPress={() => setIsChangingPrice(true)}
          />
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
        {isActive && (
          <ListRow
            icon="share-outline"
            title="Share"
            trailing={null}
            onPress={actions.shareListing}
          />
        )}
        {listing.isPublishDeferred && (
          <ListRow
            icon="pause-circle-outline"
            title="Keep as a draft"
            subtitle="Don’t publish when the uploads finish"
            trailing={null}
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
            trailing={actions.isCopying ? <Spinner /> : null}
            onPress={actions.copyListing}
          />
        )}
        {isActive && (
          <ListRow
            icon="checkmark-circle-outline"
            title="Mark sold"
            trailing={null}
            onPress={actions.markSold}
          />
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
