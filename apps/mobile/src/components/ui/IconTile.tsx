import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { type Tone, tones } from '../../theme/theme';

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

/** An icon on a tinted rounded square. */
export function IconTile({ icon, tone = 'accent', size = 40 }: IconTileProps) {
  const { foreground, background } = tones[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.3,
        backgroundColor: background,
      }}
    >
      <Icon name={icon} size={size * 0.48} color={foreground} />
    </View>
  );
}
