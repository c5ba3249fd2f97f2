import type { ComponentProps } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { motion } from '../../theme/theme';

export type TouchableProps = Omit<ComponentProps<typeof Pressable>, 'style'> & {
  style?: StyleProp<ViewStyle>;
  /** Replaces the default dimming while pressed. */
  pressedStyle?: StyleProp<ViewStyle>;
};

/** The base of every tappable control: a button role and press feedback. */
export function Touchable({ style, pressedStyle = styles.dimmed, ...props }: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && pressedStyle,
        pressed && !isMotionReduced && styles.scaled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.7 },
  scaled: { transform: [{ scale: motion.pressedScale }] },
});
