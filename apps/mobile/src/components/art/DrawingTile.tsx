import { StyleSheet, View } from 'react-native';

import { BodyTypeDrawing } from './BodyTypeDrawing';
import { colors, radii, spacing } from '../../theme/theme';

type DrawingTileProps = { category: string; subcategory?: string; dimmed?: boolean };

/** A body type's drawing as the thumbnail of a card that has no photo. */
export function DrawingTile({ dimmed, ...drawingProps }: DrawingTileProps) {
  return (
    <View style={[styles.tile, dimmed && styles.dimmed]}>
      <BodyTypeDrawing {...drawingProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 80,
    height: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.photo,
    backgroundColor: colors.divider,
  },
  dimmed: { opacity: 0.5 },
});
