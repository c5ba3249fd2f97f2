import { StyleSheet, View } from 'react-native';

import { canSplitPin, type Pin } from './pins';
import { Text } from '../../../components/ui/Text';
import { formatCount, formatNumber } from '../../../formatting/numbers';
import { formatCompactPrice } from '../../../formatting/prices';
import type { Coordinates } from '../../../services/device/location';
import type { MapMarker } from '../../../services/device/map';
import { applyOpacity, colors, radii, sizes, spacing } from '../../../theme/theme';

export function getPinKey({ lat, lng, count }: Pin): string {
  return [lat, lng, count].join();
}

function formatPinPrice({ price, currency }: NonNullable<Pin['listing']>): string {
  return price === null ? 'POA' : formatCompactPrice(price, currency);
}

/** A price for one listing, and a count for several. */
export function createPinMarker(pin: Pin, isSelected: boolean, onPress: () => void): MapMarker {
  const text = pin.listing ? formatPinPrice(pin.listing) : formatNumber(pin.count);
  const groupLabel = `${formatCount(pin.count, 'listing')} ${canSplitPin(pin) ? 'in this area' : 'at one yard'}`;

  return {
    key: [getPinKey(pin), text, isSelected].join(),
    coordinates: pin,
    label: pin.listing ? `Listing, ${text}` : groupLabel,
    isRaised: isSelected,
    onPress,
    content: (
      <View style={[styles.touchTarget, !pin.listing && styles.halo]}>
        <View
          style={[
            styles.bubble,
            pin.listing ? styles.price : styles.cluster,
            isSelected && styles.selected,
          ]}
        >
          <Text
            variant="captionStrong"
            color={isSelected ? 'accentText' : 'onAccent'}
            allowFontScaling={false}
          >
            {text}
          </Text>
        </View>
      </View>
    ),
  };
}

export function createOriginMarker({ lat, lng }: Coordinates): MapMarker {
  return {
    key: 'origin',
    coordinates: { lat, lng },
    label: 'Distances are measured from here',
    content: <View style={styles.origin} />,
  };
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: applyOpacity(colors.accent, 0.25),
  },
  bubble: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  price: {
    height: 30,
    paddingHorizontal: 10,
    borderColor: colors.page,
    backgroundColor: colors.text,
  },
  cluster: { minWidth: 36, height: 36, paddingHorizontal: 6, backgroundColor: colors.accent },
  selected: { borderColor: colors.accent, backgroundColor: colors.page },
  origin: {
    width: 16,
    height: 16,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.info,
  },
});
