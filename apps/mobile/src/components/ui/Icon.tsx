import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, colors, sizes } from '../../theme/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the surrounding control carries the accessible name. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
