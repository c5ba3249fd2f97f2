import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme/theme';

type ProgressBarProps = {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
};

export function ProgressBar({ progress, label }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.chipBorder,
  },
  fill: { height: '100%', backgroundColor: colors.accent },
});
