import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';

import type { MediaItem } from './mediaItems';
import { MediaRow } from './MediaRow';
import { IconButton } from '../../components/ui/IconButton';
import { colors, shadows, spacing } from '../../theme/theme';

/** Short, because the handle has no other use for a hold; a tap still counts as a tap. */
const DRAG_DELAY_MS = 150;

type PhotoRowProps = {
  item: MediaItem;
  index: number;
  isCover: boolean;
  canMove: boolean;
  onMove: (item: MediaItem) => void;
  onDelete: (item: MediaItem) => void;
};

/** A slice of the photos card. Dragging its handle moves it; tapping offers the same moves. */
export function PhotoRow({ canMove, onMove, ...rowProps }: PhotoRowProps) {
  const beginDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const handle = (
    <IconButton
      icon="reorder-two-outline"
      color="secondary"
      label={`Move photo ${rowProps.index + 1}`}
      disabled={!canMove}
      delayLongPress={DRAG_DELAY_MS}
      onLongPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        beginDrag();
      }}
      onPress={() => onMove(rowProps.item)}
    />
  );
  return (
    <View style={[styles.row, isDragged && styles.dragged]}>
      <MediaRow leading={handle} {...rowProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    padding: spacing.xs,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  dragged: { backgroundColor: colors.cardPressed, boxShadow: shadows.floating },
});
