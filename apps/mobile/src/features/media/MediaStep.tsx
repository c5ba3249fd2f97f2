import { type ReactNode, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { AddMediaButtons } from './AddMediaButtons';
import { type ListingMediaType, MAX_COUNTS, MAX_VIDEO_SECONDS } from './limits';
import { reorderPhotos } from './mediaEdits';
import { findCover } from './mediaItems';
import { MediaRow } from './MediaRow';
import { MovePhotoSheet } from './MovePhotoSheet';
import { PhotoRow } from './PhotoRow';
import { useListingMedia } from './useListingMedia';
import { useMediaDeletion } from './useMediaDeletion';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Section';
import { Stack } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { Schema } from '../../services/api/types';
import { colors, radii, spacing } from '../../theme/theme';

type MediaStepProps = {
  listingId: string;
  /** The listing's items on the server. Empty for a draft that has not synced yet. */
  media: readonly Schema<'Media'>[];
  /** Photos on the server that `media` lacks, because the listing was opened offline. */
  unloadedPhotoCount?: number;
  isListingActive: boolean;
  /** Scrolls with the step, above it. */
  header?: ReactNode;
};

/** The editor's photos and videos. It scrolls itself, so that a drag can scroll it. */
export function MediaStep(props: MediaStepProps) {
  const { listingId, media, unloadedPhotoCount = 0, isListingActive, header } = props;
  const { photos, videos } = useListingMedia(listingId, media);
  const deleteItem = useMediaDeletion({ listingId, photos, isListingActive });
  const [movingPhotoId, setMovingPhotoId] = useState<string | null>(null);
  const movingIndex = photos.findIndex(({ id }) => id === movingPhotoId);
  const hasAllPhotos = unloadedPhotoCount === 0;
  const cover = hasAllPhotos ? findCover(photos) : undefined;

  function movePhoto(fromIndex: number, toIndex: number) {
    const photoIds = reorderItems(photos, fromIndex, toIndex).map(({ id }) => id);
    void reorderPhotos(listingId, photoIds);
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${photos.length}`);
  }

  return (
    <>
      <ReorderableList
        data={photos}
        keyExtractor={({ id }) => id}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => movePhoto(from, to)}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Stack gap="lg">
            {header}
            <Card style={styles.cardTop}>
              <MediaHeading
                title="Photos"
                type="photo"
                count={photos.length + unloadedPhotoCount}
              />
              <PhotosHint photoCount={photos.length} hasAllPhotos={hasAllPhotos} />
            </Card>
          </Stack>
        }
        renderItem={({ item, index }) => (
          <PhotoRow
            item={item}
            index={index}
            isCover={item === cover}
            canMove={hasAllPhotos && photos.length > 1}
            onMove={({ id }) => setMovingPhotoId(id)}
            onDelete={deleteItem}
          />
        )}
        ListFooterComponent={
          <Stack gap="lg">
            <Card style={styles.cardBottom}>
              <AddMediaButtons
                listingId={listingId}
                type="photo"
                items={photos}
                unloadedCount={unloadedPhotoCount}
              />
            </Card>
            <Card>
              <MediaHeading title="Videos" type="video" count={videos.length} />
              <Text variant="caption" color="secondary">
                A walk-around or cold start, up to {MAX_VIDEO_SECONDS} seconds.
              </Text>
              {videos.map((item, index) => (
                <View key={item.id} style={styles.videoRow}>
                  <MediaRow item={item} index={index} onDelete={deleteItem} />
                </View>
              ))}
              <AddMediaButtons listingId={listingId} type="video" items={videos} />
            </Card>
          </Stack>
        }
      />
      {movingIndex >= 0 && (
        <MovePhotoSheet
          index={movingIndex}
          photoCount={photos.length}
          onMove={(toIndex) => movePhoto(movingIndex, toIndex)}
          onClose={() => setMovingPhotoId(null)}
        />
      )}
    </>
  );
}

function MediaHeading(props: { title: string; type: ListingMediaType; count: number }) {
  const countLabel = (
    <Text variant="caption" color="secondary">
      {props.count} of {MAX_COUNTS[props.type]}
    </Text>
  );
  return <Section title={props.title} trailing={countLabel} />;
}

function PhotosHint({ photoCount, hasAllPhotos }: { photoCount: number; hasAllPhotos: boolean }) {
  if (!hasAllPhotos) {
    return <Banner message="The photos already uploaded will appear once they’ve loaded." />;
  }
  if (photoCount > 0) {
    return (
      <Text variant="caption" color="secondary">
        {photoCount > 1 && 'Drag to reorder. '}The first photo is the cover.
      </Text>
    );
  }
  return (
    <Stack gap="xs" align="center" style={styles.noPhotos}>
      <Icon name="camera-outline" size={32} color="accentText" />
      <Text variant="bodyStrong">No photos yet</Text>
      <Text variant="caption" color="secondary" align="center">
        Start with your best angle, then show every side and any wear.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xxl,
  },
  // The photos card is drawn in slices, because its rows are the list's cells.
  cardTop: {
    paddingBottom: spacing.sm,
    borderBottomWidth: 0,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
  },
  cardBottom: {
    paddingTop: spacing.sm,
    borderTopWidth: 0,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  // Aligns its delete button with those of the photos.
  videoRow: { marginRight: -spacing.md },
  noPhotos: {
    padding: spacing.xl,
    borderRadius: radii.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.chipBorder,
  },
});
