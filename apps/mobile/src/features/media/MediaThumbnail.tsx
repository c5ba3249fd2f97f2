import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { isUploaded, type MediaItem } from './mediaItems';
import { Badge } from '../../components/ui/Badge';
import { Icon } from '../../components/ui/Icon';
import { colors, radii, sizes, spacing } from '../../theme/theme';

function formatDuration(durationSeconds: number): string {
  const seconds = Math.round(durationSeconds);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function MediaThumbnail({ item }: { item: MediaItem }) {
  const { type, previewUri, placeholder, durationSeconds } = item;
  return (
    <View aria-hidden style={styles.frame}>
      {previewUri ? (
        <Image
          source={previewUri}
          placeholder={placeholder ? { blurhash: placeholder } : null}
          placeholderContentFit="cover"
          alt=""
          style={[StyleSheet.absoluteFill, !isUploaded(item) && styles.unfinished]}
        />
      ) : (
        <Icon
          name={type === 'video' ? 'videocam-outline' : 'image-outline'}
          size={sizes.iconLarge}
          color="secondary"
        />
      )}
      {previewUri && durationSeconds !== null && (
        <View style={styles.duration}>
          <Badge tone="overlay" icon="play" label={formatDuration(durationSeconds)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: 3 / 2,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  unfinished: { opacity: 0.7 },
  duration: { position: 'absolute', left: spacing.xs, bottom: spacing.xs },
});
