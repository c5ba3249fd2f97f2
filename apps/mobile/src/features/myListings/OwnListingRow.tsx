import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isOpen, type LocalListing } from './ownListing';
import { ListingRow } from '../../components/listing/ListingRow';
import { Badge } from '../../components/ui/Badge';
import { SelectionMark } from '../../components/ui/Checkbox';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useIsOnline } from '../../services/query/useIsOnline';
import { type ColorName, spacing, type Tone, tones } from '../../theme/theme';
import { useHasUnsavedValues } from '../listingEditor/form/unsavedValues';
import { useUploadProgress } from '../media/useListingMedia';
import { ListingStats } from '../yard/ListingStats';
import type { ListingSelection } from '../yard/useListingSelection';

const STATUS_BADGES: Record<LocalListing['status'], { label: string; tone: Tone }> = {
  active: { label: 'Active', tone: 'success' },
  draft: { label: 'Draft', tone: 'warning' },
  sold: { label: 'Sold', tone: 'neutral' },
  removed: { label: 'Removed', tone: 'error' },
};

function ListingStatusBadge({ listing }: { listing: LocalListing }) {
  if (listing.isPublishQueued) return <Badge tone="info" label="Publishing" />;
  if (listing.status === 'active' && listing.deposit_paid) {
    return <Badge tone="info" label="Deposit paid" />;
  }
  return <Badge {...STATUS_BADGES[listing.status]} />;
}

/** The most urgent thing that this device has yet to send, or that the seller has yet to do. */
function describePendingWork(
  listing: LocalListing,
  uploads: ReturnType<typeof useUploadProgress>,
  { hasUnsavedValues, isOnline }: { hasUnsavedValues: boolean; isOnline: boolean },
): { text: string; color: ColorName } | null {
  if (listing.syncState === 'refused') return { text: 'Not saved', color: 'error' };
  if (uploads?.failedCount) return { text: 'Upload failed', color: 'error' };
  if (listing.syncState === 'waiting') return { text: 'Waiting to sync', color: 'secondary' };
  if (uploads && uploads.uploadedCount < uploads.totalCount) {
    if (!isOnline) return { text: 'Waiting for signal', color: 'warning' };
    const text = `Uploading ${uploads.uploadedCount + 1} of ${uploads.totalCount}`;
    return { text, color: 'secondary' };
  }
  if (hasUnsavedValues && isOpen(listing)) return { text: 'Unsaved changes', color: 'warning' };
  const lacksPhoto = listing.status === 'draft' && listing.photo_count === 0 && !uploads;
  return lacksPhoto ? { text: 'Needs a photo', color: 'secondary' } : null;
}

type OwnListingRowProps = {
  listing: LocalListing;
  selection: ListingSelection;
  onOpenActions: () => void;
};

export function OwnListingRow({ listing, selection, onOpenActions }: OwnListingRowProps) {
  const navigation = useNavigation();
  const uploads = useUploadProgress(listing.id);
  const pendingWork = describePendingWork(listing, uploads, {
    hasUnsavedValues: useHasUnsavedValues(listing.id),
    isOnline: useIsOnline(),
  });
  const isSelected = selection.isSelected(listing.id);
  const toggleSelection = () => selection.toggleListing(listing);
  const openEditor = () => navigation.navigate('ListingEditor', { listingId: listing.id });

  return (
    <ListingRow
      listing={{ ...listing, photo_url: listing.photo_url ?? uploads?.coverUri }}
      dimmed={!isOpen(listing) || (!listing.price && !listing.poa)}
      onPress={selection.isActive ? toggleSelection : openEditor}
      onLongPress={toggleSelection}
      {...(selection.isActive && { role: 'checkbox', 'aria-checked': isSelected })}
      style={isSelected && styles.selected}
      priceSuffix={
        listing.stock_number !== '' && (
          <Text variant="caption" color="secondary" numberOfLines={1}>
            #{listing.stock_number}
          </Text>
        )
      }
      action={
        selection.isActive ? (
          <View style={styles.mark}>
            <SelectionMark checked={isSelected} />
          </View>
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            color="secondary"
            label={`Actions for ${listing.title}`}
            onPress={onOpenActions}
          />
        )
      }
    >
      <Row wrap gap="xs">
        <ListingStatusBadge listing={listing} />
        {!pendingWork && <ListingStats stats={listing.stats} />}
        {pendingWork && (
          <Text variant="caption" color={pendingWork.color}>
            {pendingWork.text}
          </Text>
        )}
      </Row>
    </ListingRow>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: tones.accent.border, backgroundColor: tones.accent.background },
  mark: { padding: spacing.md, pointerEvents: 'none' },
});
