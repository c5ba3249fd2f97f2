import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

type GlowProps = {
  color: string;
  opacity: number;
  corner: 'topRight' | 'bottomLeft';
  /** The radius, as a fraction of the parent's width and height. */
  reach: number;
};

/** A radial glow that fades out from one corner of its parent. */
export function Glow({ color, opacity, corner, reach }: GlowProps) {
  const gradientId = useId().replace(/\W/g, '');
  const [x, y] = corner === 'topRight' ? ['100%', '0%'] : ['0%', '100%'];
  return (
    <View style={styles.layer} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx={x} cy={y} fx={x} fy={y} r={`${reach * 100}%`}>
            <Stop offset="0" stopColor={color} stopOpacity={opacity} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
