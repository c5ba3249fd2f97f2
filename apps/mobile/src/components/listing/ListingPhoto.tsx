import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, motion } from '../../theme/theme';
import { BodyTypeDrawing } from '../art/BodyTypeDrawing';

export type PhotographedListing = {
  id: string;
  category: string;
  subcategory?: string;
  photo_url?: string | null;
  /** A BlurHash. */
  placeholder?: string;
};

type ListingPhotoProps = {
  listing: PhotographedListing;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the photo. */
  children?: ReactNode;
};

/** The cover photo, or the body type's drawing when there is none. */
export function ListingPhoto({ listing, style, children }: ListingPhotoProps) {
  return (
    <View style={[styles.frame, style]}>
      {listing.photo_url ? (
        <Image
          source={listing.photo_url}
          placeholder={listing.placeholder ? { blurhash: listing.placeholder } : undefined}
          placeholderContentFit="cover"
          recyclingKey={listing.id}
          transition={motion.fastMs}
          accessible={false}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <BodyTypeDrawing
          category={listing.category}
          subcategory={listing.subcategory}
          width="80%"
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.cardPressed,
  },
});
