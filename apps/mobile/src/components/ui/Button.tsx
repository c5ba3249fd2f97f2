import { StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useIsTextLarge } from './textScale';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, colors, radii, sizes, spacing, tones } from '../../theme/theme';

type Appearance = { foreground: ColorName; surface: ViewStyle; pressed?: ViewStyle };

const APPEARANCES = {
  primary: {
    foreground: 'onAccent',
    surface: { backgroundColor: colors.accent },
    pressed: { backgroundColor: colors.accentPressed },
  },
  secondary: {
    foreground: 'text',
    surface: { borderWidth: 1, borderColor: colors.inputBorder },
    pressed: { backgroundColor: colors.cardPressed },
  },
  accentOutline: {
    foreground: 'accentText',
    surface: { borderWidth: 1, borderColor: colors.accentText },
    pressed: { backgroundColor: tones.accent.background },
  },
  destructive: { foreground: 'onDestructive', surface: { backgroundColor: colors.destructive } },
  destructiveOutline: {
    foreground: 'error',
    surface: { borderWidth: 1, borderColor: tones.error.border },
    pressed: { backgroundColor: tones.error.background },
  },
} satisfies Record<string, Appearance>;

/** Stays legible, because a disabled button's label often says what is missing. */
const DISABLED_APPEARANCE: Appearance = {
  foreground: 'secondary',
  surface: { backgroundColor: colors.divider },
};

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  compact?: boolean;
  /** Shares the width of a Row with its siblings. With large text it fills a line of a wrapping Row. */
  fill?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  fill,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps) {
  const { foreground, surface, pressed }: Appearance = disabled
    ? DISABLED_APPEARANCE
    : APPEARANCES[variant];
  const fillStyle = useIsTextLarge() ? styles.fillLine : styles.fill;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      pressedStyle={pressed}
      style={[styles.button, surface, compact && styles.compact, fill && fillStyle, style]}
      {...props}
    >
      {busy && <Spinner color={foreground} />}
      {icon && !busy && <Icon name={icon} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.compactControl },
  fill: { flex: 1 },
  fillLine: { flexGrow: 1, flexShrink: 1, flexBasis: '100%' },
  label: { flexShrink: 1 },
});
