import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { formatNumber } from '../../formatting/numbers';
import { colors, DISABLED_OPACITY, fonts, radii, sizes, spacing, tones } from '../../theme/theme';

type ChipProps = Omit<TouchableProps, 'children' | 'role'> & {
  label: string;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  selected?: boolean;
  /** Draws a cross, and names the chip "Remove <label>". */
  removable?: boolean;
  /** `checkbox` and `radio` expose `selected` to screen readers. */
  role?: 'button' | 'checkbox' | 'radio';
};

export function Chip({
  label,
  count,
  icon,
  removable = false,
  trailingIcon = removable ? 'close' : undefined,
  selected = removable,
  role = 'button',
  style,
  ...props
}: ChipProps) {
  const color = selected ? 'accentText' : 'text';
  const name = count === undefined ? label : `${label}, ${formatNumber(count)}`;
  return (
    <Touchable
      role={role}
      aria-label={removable ? `Remove ${label}` : name}
      aria-checked={role === 'button' ? undefined : selected}
      style={[styles.touchTarget, style]}
      {...props}
    >
      <View style={[styles.chip, selected && styles.selected, props.disabled && styles.disabled]}>
        {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
        <Text variant="caption" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color={selected ? color : 'secondary'}>
            {formatNumber(count)}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

/** One line of chips that scrolls to the screen's edges. Its parent has the gutter padding. */
export function ChipScroller({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    backgroundColor: colors.input,
  },
  selected: { borderColor: tones.accent.border, backgroundColor: tones.accent.background },
  disabled: { opacity: DISABLED_OPACITY },
  label: { fontFamily: fonts.medium, flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
