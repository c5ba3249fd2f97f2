import { type ReactNode, useEffect, useState } from 'react';
import { Animated, type DimensionValue, type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Card } from './Card';
import { colors, radii, spacing } from '../../theme/theme';

const PULSE_DURATION_MS = 800;

type SkeletonProps = {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
};

/** One grey shape. Put shapes inside a SkeletonGroup, which pulses and announces them. */
export function Skeleton({ width, height = 14, radius = radii.small, style }: SkeletonProps) {
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.divider }, style]}
    />
  );
}

type SkeletonGroupProps = { children: ReactNode; style?: StyleProp<ViewStyle> };

export function SkeletonGroup({ children, style }: SkeletonGroupProps) {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (isMotionReduced) return;
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.55), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[{ opacity, gap: spacing.md }, style]}
    >
      {children}
    </Animated.View>
  );
}

/** The loading state of a list of text cards. */
export function CardListSkeleton({ count = 4 }: { count?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="85%" height={12} />
          <Skeleton width="40%" height={12} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
