import type { ReactElement, Ref } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import type { Schema } from '../../../services/api/types';

type MediaItem = Schema<'Media'>;

type MediaPagerProps = {
  ref?: Ref<FlatList<MediaItem>>;
  media: readonly MediaItem[];
  height: number;
  initialIndex?: number;
  scrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderItem: (item: MediaItem, index: number) => ReactElement;
};

/** One photo or video at a time, as wide as the window. Only the neighbours are mounted. */
export function MediaPager({
  media,
  height,
  initialIndex,
  onIndexChange,
  renderItem,
  ...listProps
}: MediaPagerProps) {
  const { width } = useWindowDimensions();
  return (
    <FlatList
      horizontal
      pagingEnabled
      data={media}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderItem(item, index)}</View>
      )}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      onScroll={({ nativeEvent }) => {
        const nearestIndex = Math.round(nativeEvent.contentOffset.x / width);
        onIndexChange(Math.max(0, Math.min(nearestIndex, media.length - 1)));
      }}
      scrollEventThrottle={50}
      showsHorizontalScrollIndicator={false}
      {...listProps}
    />
  );
}
