import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ListingDetail } from './queries';
import { shareListing } from '../../components/listing/shareListing';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { TopBar } from '../../components/ui/TopBar';
import { formatListingPrice } from '../../formatting/prices';
import { applyOpacity, colors, spacing } from '../../theme/theme';
import { WatchButton } from '../watchlist/WatchButton';

const STATUS_BAR_SCRIM = [colors.photoOverlay, applyOpacity(colors.page, 0)] as const;

type ListingHeaderProps = { listing: ListingDetail; isOverGallery: boolean };

/** Round buttons over the gallery, and a titled bar once the gallery has scrolled away. */
export function ListingHeader({ listing, isOverGallery }: ListingHeaderProps) {
  const paddingTop = useSafeAreaInsets().top;
  const variant = isOverGallery ? 'overlay' : 'plain';
  const actions = listing.status !== 'removed' && (
    <>
      <IconButton
        variant={variant}
        icon="share-outline"
        label="Share"
        onPress={() => shareListing(listing)}
      />
      <WatchButton variant={variant} listing={listing} />
    </>
  );

  if (!isOverGallery) {
    return (
      <View style={[styles.header, styles.solid, { paddingTop }]}>
        <TopBar
          compact
          title={listing.title}
          subtitle={formatListingPrice(listing)}
          actions={actions}
        />
      </View>
    );
  }
  return <GalleryHeader actions={actions} />;
}

export function GalleryHeader({ actions }: { actions?: ReactNode }) {
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.header, { paddingTop }]}>
      {/* Keeps the white status bar legible over a photo's sky. */}
      <LinearGradient
        colors={STATUS_BAR_SCRIM}
        style={[styles.scrim, { height: 2 * paddingTop }]}
      />
      <Row justify="space-between" style={styles.overlayButtons}>
        <IconButton variant="overlay" icon="arrow-back" label="Back" onPress={navigation.goBack} />
        <Row>{actions}</Row>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  solid: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.sheet },
  overlayButtons: { padding: spacing.md, pointerEvents: 'box-none' },
});
