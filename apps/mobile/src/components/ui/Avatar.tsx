import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { colors, radii, tones } from '../../theme/theme';

function abbreviateName(name: string): string {
  const words = name.match(/[\p{L}\p{N}][^\s]*/gu) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}

type AvatarProps = {
  name: string;
  imageUrl?: string | null;
  /** `round` is the signed-in user; `square` is a seller. */
  shape?: 'round' | 'square';
  size?: number;
};

export function Avatar({ name, imageUrl, shape = 'square', size = 44 }: AvatarProps) {
  return (
    <View aria-hidden style={[styles.avatar, styles[shape], { width: size, height: size }]}>
      {imageUrl ? (
        <Image source={imageUrl} alt="" style={StyleSheet.absoluteFill} />
      ) : (
        <Text
          variant={size >= 56 ? 'heading' : 'bodyStrong'}
          color={shape === 'round' ? 'onAccent' : 'accentText'}
          allowFontScaling={false}
        >
          {abbreviateName(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  round: { borderRadius: radii.full, backgroundColor: colors.accent },
  square: { borderRadius: radii.control, backgroundColor: tones.accent.background },
});
