import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContactBar } from './ContactBar';
import { Gallery } from './gallery/Gallery';
import { GalleryHeader, ListingHeader } from './ListingHeader';
import { ListingSections } from './ListingSections';
import { useListing } from './queries';
import { QueryBanner, QueryFallback } from '../../components/ui/QueryView';
import { BottomBar, Page, Screen } from '../../components/ui/Screen';
import { Skeleton, SkeletonGroup } from '../../components/ui/Skeleton';
import { Stack } from '../../components/ui/Stack';
import { StatusMessage } from '../../components/ui/StatusMessage';
import { useRefreshControl } from '../../components/ui/useRefreshControl';
import { openDrawerScreen } from '../../navigation/navigationRef';
import type { StackScreenProps } from '../../navigation/routes';
import { hasStatus } from '../../services/api/errors';
import { radii, sizes, spacing } from '../../theme/theme';
import { useListingView } from '../yard/listingActivity';

const GALLERY_ASPECT_RATIO = 4 / 3;

function ListingSkeleton({ galleryHeight }: { galleryHeight: number }) {
  return (
    <Page>
      <GalleryHeader />
      <SkeletonGroup>
        <Skeleton height={galleryHeight} radius={0} />
        <Stack style={styles.skeletonSections}>
          <Skeleton width="70%" height={26} />
          <Skeleton width="50%" />
          <Skeleton height={140} radius={radii.card} />
          <Skeleton height={186} radius={radii.card} />
        </Stack>
      </SkeletonGroup>
    </Page>
  );
}

export function ListingDetailScreen({ route }: StackScreenProps<'ListingDetail'>) {
  // A link or a push can give an open screen another listing, which must start at its top.
  const { listingId } = route.params;
  return <ListingPage key={listingId} listingId={listingId} />;
}

function ListingPage({ listingId }: { listingId: string }) {
  const query = useListing(listingId);
  const refreshControl = useRefreshControl(query.refetch);
  const [isOverGallery, setIsOverGallery] = useState(true);
  const insets = useSafeAreaInsets();
  const galleryHeight = useWindowDimensions().width / GALLERY_ASPECT_RATIO + insets.top;
  const listing = query.data;
  useListingView(listing?.id);

  if (query.isPending && !query.isPaused) return <ListingSkeleton galleryHeight={galleryHeight} />;
  if (!listing) {
    return (
      <Screen title="Listing">
        {hasStatus(query.error, 404) ? (
          <StatusMessage
            icon="search-outline"
            title="We couldn’t find that listing"
            message="The link may be incomplete, or the listing was never published."
            action={{ label: 'See what’s for sale', onPress: () => openDrawerScreen('Home') }}
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </Screen>
    );
  }

  const galleryEndOffset = galleryHeight - insets.top - sizes.control;
  return (
    <Page>
      <ListingHeader listing={listing} isOverGallery={isOverGallery} />
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={(event) => setIsOverGallery(event.nativeEvent.contentOffset.y < galleryEndOffset)}
      >
        <Gallery listing={listing} height={galleryHeight} />
        <Stack style={styles.sections}>
          <QueryBanner query={query} subject="this listing" />
          <ListingSections listing={listing} />
        </Stack>
      </ScrollView>
      <BottomBar>
        <ContactBar listing={listing} />
      </BottomBar>
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { padding: spacing.gutter },
  skeletonSections: { paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
