import { StyleSheet } from 'react-native';

import type { BulkActions } from './useBulkActions';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Spinner } from '../../components/ui/Spinner';
import { Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { type ColorName, colors, radii, sizes, spacing } from '../../theme/theme';

/** Each action is available when at least one selected listing can take it. */
export function BulkActionBar({ actions }: { actions: BulkActions }) {
  const { targets, confirmAndApply, pendingAction } = actions;
  const canApply = (action: keyof typeof targets) => !pendingAction && targets[action].length > 0;

  return (
    <Row gap="xs" align="stretch">
      <BarButton
        icon="rocket-outline"
        label="Publish"
        busy={pendingAction === 'publish'}
        enabled={canApply('publish')}
        onPress={() => void confirmAndApply('publish')}
      />
      <BarButton
        icon="pricetag-outline"
        label="Reprice"
        enabled={canApply('reprice')}
        onPress={actions.openRepriceSheet}
      />
      <BarButton
        icon="checkmark-circle-outline"
        label="Mark sold"
        busy={pendingAction === 'mark_sold'}
        enabled={canApply('mark_sold')}
        onPress={() => void confirmAndApply('mark_sold')}
      />
      <BarButton
        icon="trash-outline"
        label="Delete"
        color="error"
        busy={pendingAction === 'delete'}
        enabled={canApply('delete')}
        onPress={() => void confirmAndApply('delete')}
      />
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
      {busy ? <Spinner color={color} /> : <Icon name={icon} size={sizes.iconLarge} color={color} />}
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
