import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isUploaded, type MediaItem } from './mediaItems';
import { MediaStatusLabel } from './MediaStatusLabel';
import { MediaThumbnail } from './MediaThumbnail';
import { Badge } from '../../components/ui/Badge';
import { IconButton } from '../../components/ui/IconButton';
import { Row, Stack } from '../../components/ui/Stack';
import { useIsTextLarge } from '../../components/ui/textScale';
import { spacing } from '../../theme/theme';

type MediaRowProps = {
  item: MediaItem;
  index: number;
  isCover?: boolean;
  leading?: ReactNode;
  onDelete: (item: MediaItem) => void;
};

export function MediaRow({ item, index, isCover, leading, onDelete }: MediaRowProps) {
  const name = `${item.type} ${index + 1}`;
  const isTextLarge = useIsTextLarge();
  const statusLabel = !(isCover && isUploaded(item)) && (
    <MediaStatusLabel item={item} name={name} />
  );
  return (
    <View testID={`${item.type}-row`}>
      <Row gap="none">
        {leading}
        <View style={styles.thumbnail}>
          <MediaThumbnail item={item} />
        </View>
        <Stack fill gap="xs" style={styles.status}>
          {isCover && (
            <Row>
              <Badge tone="accent" label="Cover" />
            </Row>
          )}
          {!isTextLarge && statusLabel}
        </Stack>
        <IconButton
          icon="trash-outline"
          color="secondary"
          label={`Delete ${name}`}
          onPress={() => onDelete(item)}
        />
      </Row>
      {isTextLarge && <View style={styles.status}>{statusLabel}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '28%', minWidth: 76 },
  status: { paddingLeft: spacing.md },
});
