import { Image, type ImageStyle } from 'expo-image';
import { StyleSheet, type DimensionValue, type StyleProp } from 'react-native';

import { getDrawingAsset } from './drawingAssets';

type Props = {
  category: string;
  subcategory?: string | null;
  /** The height is half of the width. */
  width?: DimensionValue;
  style?: StyleProp<ImageStyle>;
};

/** A decorative side view of a body type. Screen readers skip it. */
export function BodyTypeDrawing({ category, subcategory, width = '100%', style }: Props) {
  return (
    <Image
      source={getDrawingAsset(category, subcategory)}
      contentFit="contain"
      accessible={false}
      alt=""
      style={[styles.drawing, { width }, style]}
    />
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: 2 },
});
