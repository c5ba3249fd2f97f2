import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MediaPager } from './MediaPager';
import { ListingPhoto } from '../../../components/listing/ListingPhoto';
import { Badge } from '../../../components/ui/Badge';
import { Icon } from '../../../components/ui/Icon';
import { Touchable } from '../../../components/ui/Touchable';
import { colors, motion, radii, sizes, spacing } from '../../../theme/theme';
import type { ListingDetail } from '../queries';

const PLAY_BUTTON_SIZE = 64;

function isPortrait({ width, height }: ListingDetail['media'][number]): boolean {
  return (height ?? 0) > (width ?? 0);
}

export function Gallery({ listing, height }: { listing: ListingDetail; height: number }) {
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const { media } = listing;
  if (media.length === 0) return <ListingPhoto listing={listing} style={{ height }} />;

  const firstVideoIndex = media.findIndex((item) => item.type === 'video');
  const openViewer = (index: number) =>
    navigation.navigate('MediaViewer', { listingId: listing.id, index });

  return (
    <View style={styles.gallery}>
      <MediaPager
        media={media}
        height={height}
        onIndexChange={setCurrentIndex}
        renderItem={(item, index) => (
          <Pressable
            role="button"
            aria-label={
              item.type === 'video' ? 'Play video' : `Photo ${index + 1} of ${media.length}`
            }
            onPress={() => openViewer(index)}
            style={styles.slide}
          >
            {/* Fills the bands beside a portrait photo. */}
            {isPortrait(item) && item.placeholder ? (
              <Image
                source={{ blurhash: item.placeholder }}
                contentFit="fill"
                alt=""
                style={[StyleSheet.absoluteFill, styles.backdrop]}
              />
            ) : null}
            <Image
              source={item.gallery_url}
              placeholder={item.placeholder ? { blurhash: item.placeholder } : undefined}
              placeholderContentFit="cover"
              contentFit={isPortrait(item) ? 'contain' : 'cover'}
              transition={motion.fastMs}
              alt=""
              style={StyleSheet.absoluteFill}
            />
            {item.type === 'video' && (
              <View style={styles.playButton}>
                <Icon name="play" size={28} />
              </View>
            )}
          </Pressable>
        )}
      />
      {firstVideoIndex >= 0 && (
        <Touchable
          aria-label="Watch video"
          onPress={() => openViewer(firstVideoIndex)}
          style={[styles.corner, styles.left]}
        >
          <Badge tone="overlay" icon="play" label="Video" />
        </Touchable>
      )}
      {media.length > 1 && (
        <View style={[styles.corner, styles.right]}>
          <Badge tone="overlay" label={`${currentIndex + 1} / ${media.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { backgroundColor: colors.sheet },
  backdrop: { opacity: 0.5 },
  slide: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    paddingLeft: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.photoOverlay,
  },
  corner: {
    position: 'absolute',
    bottom: spacing.xs,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  left: { left: spacing.gutter },
  right: { right: spacing.gutter, pointerEvents: 'none' },
});
