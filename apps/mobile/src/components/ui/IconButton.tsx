import { StyleSheet, View } from 'react-native';

import { CountBadge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, colors, DISABLED_OPACITY, radii, sizes } from '../../theme/theme';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `overlay` lies on a photo or map. `primary` is a screen's main action. */
  variant?: 'plain' | 'overlay' | 'primary';
  color?: ColorName;
  badgeCount?: number;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'text',
  badgeCount = 0,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], props.disabled && styles.disabled, style]}
      {...props}
    >
      <Icon name={icon} size={variant === 'overlay' ? 22 : sizes.iconLarge} color={color} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: { borderRadius: radii.full },
  overlay: { borderRadius: radii.full, backgroundColor: colors.photoOverlay },
  primary: { borderRadius: radii.control, backgroundColor: colors.accent },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: 2, right: 0 },
});
