import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Glow } from './Glow';
import { Touchable } from './Touchable';
import { colors, heroGradient, radii, spacing, tones } from '../../theme/theme';

type CardProps = ViewProps & {
  /** Removes the padding and the gap, for content that reaches the card's edges. */
  flush?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
};

export function Card({ flush, onPress, onLongPress, style, ...props }: CardProps) {
  const cardStyle = [styles.card, !flush && styles.padded, style];
  if (!onPress) return <View style={cardStyle} {...props} />;
  return (
    <Touchable
      onPress={onPress}
      onLongPress={onLongPress}
      style={cardStyle}
      pressedStyle={styles.pressed}
      {...props}
    />
  );
}

/** The glowing card that holds a screen's main figure or action. Use one per screen. */
export function HeroCard({ style, children, ...props }: ViewProps) {
  return (
    <View style={[styles.card, styles.padded, styles.hero, style]} {...props}>
      <LinearGradient
        colors={heroGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Glow color={colors.accent} opacity={0.3} corner="topRight" reach={0.9} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  pressed: { backgroundColor: colors.cardPressed },
  hero: { borderColor: tones.accent.border },
});
