import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RepriceSheet } from './RepriceSheet';
import type { useBulkActions } from './useBulkActions';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { type ColorName, colors, radii, sizes, spacing } from '../../theme/theme';
import { isOpen, type OwnListing } from '../myListings/ownListing';

type BulkActionBarProps = { listings: OwnListing[]; actions: ReturnType<typeof useBulkActions> };

/** Each action is available when at least one selected listing can take it. */
export function BulkActionBar({ listings, actions }: BulkActionBarProps) {
  const [isRepricing, setIsRepricing] = useState(false);
  const { confirmAndApply, pendingAction } = actions;
  const isIdle = pendingAction === null;
  const hasListing = (test: (listing: OwnListing) => boolean) => isIdle && listings.some(test);

  return (
    <Row gap="xs" align="stretch">
      <BarButton
        icon="rocket-outline"
        label="Publish"
        busy={pendingAction === 'publish'}
        enabled={hasListing(({ status }) => status === 'draft')}
        onPress={() => void confirmAndApply('publish')}
      />
      <BarButton
        icon="pricetag-outline"
        label="Reprice"
        enabled={hasListing((listing) => isOpen(listing) && listing.price !== null)}
        onPress={() => setIsRepricing(true)}
      />
      <BarButton
        icon="checkmark-circle-outline"
        label="Mark sold"
        busy={pendingAction === 'mark_sold'}
        enabled={hasListing(({ status }) => status === 'active')}
        onPress={() => void confirmAndApply('mark_sold')}
      />
      <BarButton
        icon="trash-outline"
        label="Delete"
        color="error"
        busy={pendingAction === 'delete'}
        enabled={hasListing(({ status }) => status !== 'removed')}
        onPress={() => void confirmAndApply('delete')}
      />
      {isRepricing && (
        <RepriceSheet
          listings={listings}
          onSubmit={actions.reprice}
          onClose={() => setIsRepricing(false)}
        />
      )}
    </Row>
  );
}

type BarButtonProps = {
  icon: IconName;
  label: string;
  color?: ColorName;
  enabled: boolean;
  busy?: boolean;
  onPress: () => void;
};

function BarButton({ icon, label, color = 'text', enabled, busy, onPress }: BarButtonProps) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={!enabled}
      onPress={onPress}
      style={[styles.button, !enabled && !busy && styles.disabled]}
      pressedStyle={styles.pressed}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={sizes.iconLarge} color={color} />
      )}
      <Text variant="captionStrong" color={color} align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  pressed: { backgroundColor: colors.cardPressed },
  disabled: { opacity: 0.4 },
});
