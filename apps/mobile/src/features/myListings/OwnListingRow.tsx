import { useNavigation } from '@react-navigation/native';

import { isOpen, type LocalListing } from './ownListing';
import { ListingRow } from '../../components/listing/ListingRow';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { ColorName, Tone } from '../../theme/theme';
import { useHasUnsavedValues } from '../listingEditor/form/unsavedValues';
import { useUploadProgress } from '../media/useListingMedia';

const STATUS_BADGES: Record<LocalListing['status'], { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  draft: { label: 'Draft', tone: 'warning' },
  sold: { label: 'Sold', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'error' },
};

export function ListingStatusBadge({ listing }: { listing: LocalListing }) {
  if (listing.isPublishQueued) return <Badge tone="info" label="Publishing" />;
  if (listing.status === 'active' && listing.deposit_paid) {
    return <Badge tone="info" label="Deposit paid" />;
  }
  return <Badge {...STATUS_BADGES[listing.status]} />;
}

/** The most urgent thing that this device has yet to send. */
function describePendingWork(
  listing: LocalListing,
  uploads: ReturnType<typeof useUploadProgress>,
  hasUnsavedValues: boolean,
): { text: string; color: ColorName } | null {
  if (listing.syncState === 'refused') return { text: 'Not saved', color: 'error' };
  if (uploads?.failedCount) return { text: 'Upload failed', color: 'error' };
  if (listing.syncState === 'waiting') return { text: 'Waiting to sync', color: 'secondary' };
  if (uploads && uploads.uploadedCount < uploads.totalCount) {
    const text = `Uploading ${uploads.uploadedCount + 1} of ${uploads.totalCount}`;
    return { text, color: 'secondary' };
  }
  return hasUnsavedValues && isOpen(listing) ? { text: 'Unsaved changes', color: 'warning' } : null;
}

type OwnListingRowProps = { listing: LocalListing; onOpenActions: () => void };

export function OwnListingRow({ listing, onOpenActions }: OwnListingRowProps) {
  const navigation = useNavigation();
  const uploads = useUploadProgress(listing.id);
  const pendingWork = describePendingWork(listing, uploads, useHasUnsavedValues(listing.id));

  return (
    <ListingRow
      listing={{ ...listing, photo_url: listing.photo_url ?? uploads?.coverUri }}
      dimmed={!isOpen(listing) || (!listing.price && !listing.poa)}
      onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
      priceSuffix={
        listing.stock_number !== '' && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            #{listing.stock_number}
          </Text>
        )
      }
      action={
        <IconButton
          icon="ellipsis-horizontal"
          color="secondary"
          label={`Actions for ${listing.title}`}
          onPress={onOpenActions}
        />
      }
    >
      <Row wrap gap="xs">
        <ListingStatusBadge listing={listing} />
        {pendingWork && (
          <Text variant="caption" color={pendingWork.color}>
            {pendingWork.text}
          </Text>
        )}
      </Row>
    </ListingRow>
  );
}
