import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaPager } from './MediaPager';
import { VideoSlide } from './VideoSlide';
import { ZoomablePhoto } from './ZoomablePhoto';
import { Badge } from '../../../components/ui/Badge';
import { IconButton } from '../../../components/ui/IconButton';
import { Row } from '../../../components/ui/Stack';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Schema } from '../../../services/api/types';
import { colors, sizes, spacing } from '../../../theme/theme';
import { useListing } from '../queries';

export function MediaViewerScreen({ navigation, route }: StackScreenProps<'MediaViewer'>) {
  const media = useListing(route.params.listingId).data?.media ?? [];
  const [currentIndex, setCurrentIndex] = useState(route.params.index);
  const [isZoomed, setIsZoomed] = useState(false);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const renderVideo = (video: Schema<'Media'>, isCurrent: boolean) => (
    // The padding keeps the player's own controls clear of the close button and the home bar.
    <View
      style={[
        styles.fill,
        { paddingTop: insets.top + sizes.touchTarget + spacing.lg, paddingBottom: insets.bottom },
      ]}
    >
      {isCurrent && video.url ? (
        <VideoSlide url={video.url} />
      ) : (
        <Image source={video.gallery_url} contentFit="contain" alt="" style={styles.fill} />
      )}
    </View>
  );

  return (
    <View style={[styles.fill, styles.page]}>
      <MediaPager
        media={media}
        height={height}
        initialIndex={route.params.index}
        scrollEnabled={!isZoomed}
        onIndexChange={setCurrentIndex}
        renderItem={(item, index) =>
          item.type === 'video' ? (
            renderVideo(item, index === currentIndex)
          ) : (
            <ZoomablePhoto
              photo={item}
              label={`Photo ${index + 1} of ${media.length}, full size`}
              isZoomed={isZoomed}
              onZoomChange={setIsZoomed}
            />
          )
        }
      />
      <Row justify="space-between" style={[styles.header, { top: insets.top + spacing.sm }]}>
        <IconButton variant="overlay" icon="close" label="Close" onPress={navigation.goBack} />
        <View>
          <Badge tone="overlay" label={`${currentIndex + 1} / ${media.length}`} />
        </View>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  header: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
});
