import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, DISABLED_OPACITY, fonts, sizes, spacing } from '../../theme/theme';

type TextButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Keeps the 44-point touch target without making its row taller than the text. */
  inline?: boolean;
};

/** An action drawn as a link. */
export function TextButton({
  label,
  icon,
  color = 'link',
  inline,
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, inline && styles.inline, props.disabled && styles.disabled, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  inline: { marginVertical: -spacing.md },
  disabled: { opacity: DISABLED_OPACITY },
  label: { fontFamily: fonts.semibold, fontSize: 14, flexShrink: 1 },
});
