import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Stack } from './Stack';
import { Text } from './Text';
import { colors, DISABLED_OPACITY, fonts, radii, sizes, spacing } from '../../theme/theme';

export type FieldFrameProps = {
  /** Shown above the control, and used as its accessible name. */
  label: string;
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
};

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hideLabel,
  optional,
  hint,
  error,
  fill,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Stack fill={fill} style={[styles.frame, fill && styles.filling]}>
      {!hideLabel && (
        <Text variant="caption" color="secondary" style={styles.label}>
          {optional ? `${label} (optional)` : label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="caption" color="error" role="alert" accessibilityLiveRegion="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

type ControlState = { error?: string; isFocused?: boolean; disabled?: boolean | null };

/** The bordered box shared by inputs, selects and picker buttons. */
export function getControlStyle({
  error,
  isFocused,
  disabled,
}: ControlState): StyleProp<ViewStyle> {
  return [
    styles.control,
    isFocused && styles.focused,
    Boolean(error) && styles.invalid,
    disabled && styles.disabled,
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  filling: { alignSelf: 'flex-start' },
  label: { fontFamily: fonts.medium },
  control: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  disabled: { opacity: DISABLED_OPACITY },
});
