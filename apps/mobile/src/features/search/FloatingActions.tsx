import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import type { Action } from '../../components/ui/types';
import { applyOpacity, colors, radii, shadows, sizes, spacing } from '../../theme/theme';

/** The space that content must leave above the safe area to stay clear of the pill. */
export const FLOATING_ACTIONS_CLEARANCE = 76;

export type FloatingAction = Action & { icon: IconName };

/** The light pill that floats over results. */
export function FloatingActions({ actions }: { actions: FloatingAction[] }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.pill, { bottom: insets.bottom + spacing.lg }]}>
      {actions.map(({ icon, label, onPress }, index) => (
        // Keyed from the end, so that the last action stays mounted when an earlier one is hidden.
        <Fragment key={actions.length - index}>
          {index > 0 && <View style={styles.divider} />}
          <Touchable aria-label={label} onPress={onPress} style={styles.action}>
            <Icon name={icon} color="onAccent" />
            <Text variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={1.25}>
              {label}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  action: {
    minHeight: sizes.touchTarget + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  divider: { width: 1, height: 22, backgroundColor: applyOpacity(colors.onAccent, 0.2) },
});
